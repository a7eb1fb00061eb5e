import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PercentBar } from '../../components/common/PercentBar';
import { layoutStyles } from '../../theme/layoutStyles';
import { useQuantitiesStyles } from './quantitiesStyles';
import type { QuantityLine } from './quantityTable';

export function ShareBar({ share }: Pick<QuantityLine, 'share'>): ReactElement | null {
  const styles = useQuantitiesStyles();
  if (!share) return null;
  return (
    <View style={layoutStyles.wrappingRow}>
      <PercentBar percent={share.percent} height={8} style={styles.bar} />
      <AppText variant="caption" color="textSecondary" style={styles.barLabel}>
        {share.text}
      </AppText>
    </View>
  );
}
