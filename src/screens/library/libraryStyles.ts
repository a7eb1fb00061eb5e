import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useLibraryStyles = createThemedStyles((colors) => ({
  logo: { width: 36, height: 36, marginRight: SPACING.xs },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
  halfWidthAction: { minWidth: '45%' },
  fullWidthAction: { minWidth: '100%' },
  stretch: { flexGrow: 1 },
  swipeContainer: { flexGrow: 1, borderRadius: RADIUS.lg },
  swipeAction: {
    width: 128,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.fail,
  },
  sourceList: { marginHorizontal: -SPACING.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
