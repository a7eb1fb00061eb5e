import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FILL_TONES, type FillTone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: FillTone | 'neutral';
  icon?: IconName;
}

const NEUTRAL_COLORS = { fill: 'neutral', onFill: 'primary' } as const;

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, onFill } = tone === 'neutral' ? NEUTRAL_COLORS : FILL_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={onFill} />}
      <AppText
        variant={tone === 'neutral' ? 'captionLabel' : 'captionBold'}
        color={onFill}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
