import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PercentBarProps {
  /** From 0 to 100. */
  percent: number;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the caller also prints the figure. */
export function PercentBar({ percent, height, style }: PercentBarProps): ReactElement {
  const styles = useStyles();
  const borderRadius = height / 2;
  const minWidth = percent > 0 ? height : 0;
  return (
    <View style={[styles.track, { borderRadius }, style]}>
      <View style={[styles.fill, { width: `${percent}%`, minWidth, height, borderRadius }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.quiet },
  fill: { backgroundColor: colors.primary },
}));
