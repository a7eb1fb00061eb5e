import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { DOCK_WIDTH } from './viewerLayout';

export const useViewerStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, pointerEvents: 'box-none' },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  shrinking: { flexShrink: 1 },
  // Reversed, so that a panel shows above its button and follows it in the focus order.
  dock: {
    flexDirection: 'column-reverse',
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
  },
  cornerDock: { width: DOCK_WIDTH, alignSelf: 'flex-start' },
  lowControls: { flexDirection: 'row-reverse' },
  lowChips: { flex: 1, alignSelf: 'flex-start', justifyContent: 'flex-end' },
  lowDock: { maxHeight: '100%', alignSelf: 'flex-end' },
  toolBar: { flexDirection: 'row', padding: SPACING.xs },
  toolButton: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
  },
  activeToolButton: { backgroundColor: colors.primaryFill },
  panel: { flexShrink: 1, borderBottomWidth: 1, borderBottomColor: colors.line },
  panelHeader: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  panelBody: {
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
}));
