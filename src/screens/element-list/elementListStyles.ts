import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

/** At a font scale of 1. A row fits two lines of name over one line of detail. */
export const BASE_ITEM_HEIGHTS = { header: 54, row: 68 };

export const useElementListStyles = createThemedStyles((colors) => ({
  searchBar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  opaque: { backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  skeletonRow: {
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  skeletonTitle: {
    width: '60%',
    height: 12,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.neutral,
  },
  skeletonDetail: {
    width: '35%',
    height: 10,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.neutral,
  },
}));
