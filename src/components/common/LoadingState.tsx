import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

/** Most reads finish sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 150;

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  const [hasSpinner, setHasSpinner] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {hasSpinner && (
        <ActivityIndicator aria-label={COMMON_TEXT.loading} size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
