import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH, SPACING } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.md },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
  centeredText: { textAlign: 'center' },
});
