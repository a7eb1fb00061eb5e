import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useRoomStyles = createThemedStyles((colors) => ({
  sideBySide: { flex: 1, flexDirection: 'row-reverse' },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: '40%', minWidth: 136 },
  planPane: { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: SPACING.sm },
  narrowPlanPane: { height: '34%', borderBottomWidth: 1 },
  widePlanPane: { flex: 1, borderLeftWidth: 1, padding: SPACING.lg },
  scanOverlay: { flex: 1, justifyContent: 'space-between', maxWidth: 560 },
  scanPlanCard: {
    height: '52%',
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  shortScanOverlay: { flex: 1, flexDirection: 'row' },
  shortScanStatus: { flex: 1, justifyContent: 'space-between' },
  shortScanPlanCard: { width: '40%', height: '100%' },
}));
