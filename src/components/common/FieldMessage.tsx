import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

interface FieldMessageProps {
  error?: string | null;
  hint?: string | null;
}

/** The line under an input: its error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'errorText' : 'textSecondary'}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
