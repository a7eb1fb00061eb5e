import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

export const useEntitiesStyles = createThemedStyles((colors) => ({
  searchBar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  classPane: { maxWidth: 320 },
}));
