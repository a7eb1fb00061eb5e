import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useOverviewStyles = createThemedStyles((colors) => ({
  sections: { gap: SPACING.xl, marginTop: SPACING.sm },
  wideSections: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  rowGroup: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.lg,
  },
  // Hides the last row's rule under the group's border.
  rows: { marginBottom: -1 },
  materialRow: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md - 1,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  emptyMessage: { padding: SPACING.lg },
}));
