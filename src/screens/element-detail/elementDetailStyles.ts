import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

export const useElementDetailStyles = createThemedStyles((colors) => {
  // A section is one card, drawn by its header, its lines and its footer.
  const cardSlice = {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  };
  return {
    content: { width: '100%', maxWidth: 800, alignSelf: 'center', padding: SPACING.lg },
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    classIcon: { padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.selected },
    action: { flexGrow: 1 },
    sectionHeader: {
      ...cardSlice,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginTop: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.lg,
      borderTopRightRadius: RADIUS.lg,
    },
    sectionFooter: {
      ...cardSlice,
      paddingHorizontal: SPACING.lg,
      paddingBottom: RADIUS.lg - 1,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.lg,
      borderBottomRightRadius: RADIUS.lg,
    },
    line: {
      ...cardSlice,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
    },
    lineWithoutIcon: { paddingRight: SPACING.md + SPACING.xl },
    lineText: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.md,
    },
    // In a narrow pane, a value aligns right, or wraps under its label if it does not fit.
    lineLabel: { flexGrow: 1, maxWidth: '100%' },
    lineValue: { maxWidth: '100%' },
    labelColumn: { width: '38%' },
  };
});
