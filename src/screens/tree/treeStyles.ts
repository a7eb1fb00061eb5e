import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';

export const useTreeStyles = createThemedStyles((colors) => ({
  outlinePane: { width: '30%', minWidth: 340, maxWidth: 460 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  selectedRow: { backgroundColor: colors.selected, boxShadow: `inset 4px 0 0 ${colors.primary}` },
  toggle: {
    width: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  bullet: { width: 6, height: 6, margin: 2, borderRadius: 3, backgroundColor: colors.primary },
  bodyBeforeButton: { paddingRight: SPACING.xs },
}));
