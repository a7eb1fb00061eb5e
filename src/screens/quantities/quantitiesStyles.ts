import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const TABLE_MAX_WIDTH = 1120;

export const useQuantitiesStyles = createThemedStyles((colors) => ({
  content: { maxWidth: TABLE_MAX_WIDTH },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.md },
  control: { flexGrow: 1, flexBasis: 150 },

  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Two across. A longer figure takes its own line, so that it never breaks between digits.
  figure: { minWidth: '47%', maxWidth: '100%' },

  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.lg,
  },
  tableRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cells: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  headerRow: { alignItems: 'flex-end', backgroundColor: colors.card },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.line },
  typeCell: { flex: 6 },
  countCell: { flex: 2 },
  figureCell: { flex: 4.5 },
  shareCell: { flex: 4, marginLeft: SPACING.md },
  numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },

  bar: { flex: 1, minWidth: 40 },
  barLabel: { minWidth: 38, textAlign: 'right' },
}));
