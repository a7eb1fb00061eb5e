import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TONES, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string | null;
  action?: ReactNode;
}

/** A note, warning or error that stays in the page. */
export function Banner({ tone = 'info', title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { tint, onTint, icon } = TONES[tone];
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={20} color={onTint} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={onTint}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText>{message}</AppText> : null}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  content: { flex: 1, gap: SPACING.xs },
  action: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
