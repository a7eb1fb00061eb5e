import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import type { Comparison, Side } from '../../database/compare/comparison';
import { layoutStyles } from '../../theme/layoutStyles';
import { useCompareStyles } from './compareStyles';

interface ModelNameProps {
  comparison: Comparison;
  side: Side;
  style?: StyleProp<ViewStyle>;
}

/** Revisions' names usually differ at the end, so a long one wraps. */
export function ModelName({ comparison, side, style }: ModelNameProps): ReactElement {
  const styles = useCompareStyles();
  return (
    <View style={[layoutStyles.row, styles.shrinking, style]}>
      <Badge tone="info" label={side} />
      <AppText variant="row" numberOfLines={2} style={styles.shrinking}>
        {comparison.modelNames[side]}
      </AppText>
    </View>
  );
}
