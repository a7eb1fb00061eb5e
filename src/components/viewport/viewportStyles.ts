import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useViewportStyles = createThemedStyles((colors) => ({
  /** A control that floats over the model. */
  floating: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  passiveOverlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  progress: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: '95%',
    maxWidth: 420,
    paddingLeft: SPACING.lg,
    padding: SPACING.sm,
  },
}));
