import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';

export const useIdsStyles = createThemedStyles((colors) => ({
  cardList: { gap: SPACING.md },
  header: { gap: SPACING.lg },
  textGroup: { gap: SPACING.xs },
  growingButton: { flexGrow: 1 },
  pinnedBanner: { flexGrow: 0, paddingBottom: 0 },
  finding: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  findingLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  findingLabel: { minWidth: 60 },
  requirement: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
  },
  selectedRequirement: { borderColor: colors.primary, backgroundColor: colors.selected },
}));
