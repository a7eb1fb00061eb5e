import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  detail?: string | null;
  /** One or more buttons, the main one first. They stack at one width. */
  action?: ReactNode;
  tone?: Tone;
}

const PICTURE_SIZE = 104;

export function EmptyState({
  icon,
  message,
  detail,
  action,
  tone = 'info',
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const { tint, onTint } = TONES[tone];
  return (
    <View role={tone === 'fail' ? 'alert' : undefined} style={styles.container}>
      {!isShort && (
        <View style={[styles.picture, { backgroundColor: colors[tint] }]}>
          <Icon name={icon} size={PICTURE_SIZE / 2} color={onTint} />
        </View>
      )}
      <AppText variant="label" style={styles.text}>
        {message}
      </AppText>
      {detail ? (
        <AppText color="textSecondary" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {action ? <View style={styles.actions}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: PICTURE_SIZE / 2,
  },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.md },
});
