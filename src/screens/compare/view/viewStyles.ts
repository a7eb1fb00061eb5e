import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** The height that the selection card covers, which framing and scrolling keep clear of. */
export const SELECTION_CARD_CLEARANCE = 200;
/** On a phone in landscape, the card lies at the left instead. */
export const SIDE_CARD_WIDTH = 300;

export const useViewStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', gap: 1, backgroundColor: colors.outline },
  pane: { flex: 1, backgroundColor: colors.background },
  paneHeader: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  paneSwitch: { minWidth: 140 },
  paneNotice: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: 64 },
  resetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  treeRows: { flexGrow: 1, paddingBottom: SELECTION_CARD_CLEARANCE },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  legendItem: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.md },
  narrowLegendColumn: { minWidth: '42%' },
  wideLegendColumn: { minWidth: '57%' },
  swatch: { padding: 2, borderWidth: 2, borderRadius: RADIUS.sm },
  selectionCard: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    width: '95%',
    maxWidth: 480,
    maxHeight: '60%',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  sideCard: { left: SPACING.sm, width: SIDE_CARD_WIDTH, maxHeight: '94%' },
  selectionFields: { maxHeight: 132, paddingRight: SPACING.md },
}));
