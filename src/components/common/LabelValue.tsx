import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

interface LabelValueProps {
  label: string;
  value: string;
}

export function LabelValue({ label, value }: LabelValueProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="row" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  label: { width: '32%', maxWidth: 140 },
  // A value that does not fit beside its label wraps under it.
  value: { maxWidth: '100%' },
});
