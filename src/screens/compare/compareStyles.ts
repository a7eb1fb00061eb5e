import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useCompareStyles = createThemedStyles((colors) => ({
  shrinking: { flexShrink: 1 },
  growing: { flexGrow: 1 },
  modelSelects: { marginVertical: SPACING.sm },
  modelNames: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  pinnedSummary: { padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.line },
  list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  detailFooter: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  fields: { gap: SPACING.sm },
  field: { gap: SPACING.xs },
  valuePair: { flexDirection: 'row', gap: SPACING.xs },
  valueArrow: { justifyContent: 'center' },
  value: { flex: 1, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADIUS.sm },
  oldValue: { backgroundColor: colors.failTint },
  newValue: { backgroundColor: colors.passTint },
}));
