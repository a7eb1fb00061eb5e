import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  onCancel?: () => void;
}

const BAR_HEIGHT = 10;

export function ProgressBar({ fraction, label, onCancel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={layoutStyles.row}>
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {label}
          </AppText>
          <AppText variant="captionBold" color="primary">{`${percent}%`}</AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      {onCancel && <Button label={COMMON_TEXT.cancel} variant="quiet" onPress={onCancel} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
  track: { overflow: 'hidden', borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.quiet },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.primary },
}));
