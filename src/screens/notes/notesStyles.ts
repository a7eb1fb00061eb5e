import { createThemedStyles } from '../../theme/createThemedStyles';
import { ACTION_BUTTON_CLEARANCE, RADIUS, SPACING } from '../../theme/metrics';

export const useNotesStyles = createThemedStyles((colors) => ({
  listHeader: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.xs },
  list: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: ACTION_BUTTON_CLEARANCE,
  },
  cardRow: { flexDirection: 'row', gap: SPACING.md },
  cardText: { flex: 1, gap: SPACING.xs },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.neutral,
  },
  thumbnail: { width: 84, height: 84, borderRadius: RADIUS.md },
  snapshot: { width: '100%', aspectRatio: 1.6, maxHeight: 400, borderRadius: RADIUS.lg },
  snapshotProgress: { alignSelf: 'stretch', padding: SPACING.lg },
  viewpointChoice: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.lg,
  },
  selectedViewpointChoice: { borderColor: colors.primary },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  valueSelect: { flexGrow: 1, flexBasis: 140 },
  readingColumn: { maxWidth: 680 },
  section: { gap: SPACING.sm },
  editorColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  editorColumn: { gap: SPACING.lg },
  elementRows: { marginHorizontal: -SPACING.lg },
  pickerList: { height: 320, flexShrink: 1 },
  commentButton: { alignSelf: 'flex-end' },
}));
