import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

export const MAGNIFIER_RADIUS = 56;
export const LINE_WIDTH = 2;

const MARKER_SIZE = 14;
const TAG_AREA = { width: 200, height: 60 };

export const useMeasureStyles = createThemedStyles((colors) => ({
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.selected,
  },
  line: {
    position: 'absolute',
    height: LINE_WIDTH,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 0 0 1px ${colors.onFill}`,
  },
  partLine: { opacity: 0.5 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.primaryFill,
  },
  // A marker's shape tells what it has snapped to.
  corner: { borderRadius: 2 },
  edge: { borderRadius: 2, transform: [{ rotate: '45deg' }] },
  face: { borderRadius: MARKER_SIZE / 2 },
  tagArea: {
    ...TAG_AREA,
    position: 'absolute',
    marginLeft: -TAG_AREA.width / 2,
    marginTop: -TAG_AREA.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.onFill,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryFill,
  },
  magnifier: {
    position: 'absolute',
    width: 2 * MAGNIFIER_RADIUS + 4,
    height: 2 * MAGNIFIER_RADIUS + 4,
    margin: -MAGNIFIER_RADIUS - 2,
    borderWidth: 3,
    borderColor: colors.onFill,
    borderRadius: MAGNIFIER_RADIUS + 2,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
}));
