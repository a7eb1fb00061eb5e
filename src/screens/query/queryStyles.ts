import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

export const useQueryStyles = createThemedStyles((colors) => ({
  editorPane: { minWidth: 360, maxWidth: 400 },
  error: { padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.line },
  comparison: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  operator: { flexGrow: 1, flexBasis: 132 },
  value: { flexGrow: 3, flexShrink: 1, flexBasis: 136, minWidth: 0 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
