import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

export const useSelectionStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  sheetHandle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  modelName: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  sidePanel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
    backgroundColor: colors.background,
    boxShadow: `-2px 0 12px ${colors.shadow}`,
  },
  portraitPanel: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    borderTopLeftRadius: RADIUS.lg,
  },
}));
