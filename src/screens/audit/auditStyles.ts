import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

export const auditStyles = StyleSheet.create({
  cardPane: { minWidth: 360, maxWidth: 400 },
  cards: { gap: SPACING.md },
  finding: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
