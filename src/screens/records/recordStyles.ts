import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTENT_MAX_WIDTH, SPACING } from '../../theme/metrics';

export const useRecordStyles = createThemedStyles((colors) => ({
  record: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  heading: { margin: SPACING.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  firstLine: { borderTopWidth: 1, borderTopColor: colors.line },
}));
