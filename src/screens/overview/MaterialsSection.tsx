import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { PercentBar } from '../../components/common/PercentBar';
import { Touchable } from '../../components/common/Touchable';
import { OVERVIEW_TEXT as TEXT } from '../../constants/text/overviewText';
import { createMaterialSet } from '../../database/overview/overviewDao';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatCount } from '../../utils/formatNumber';
import type { OverviewPartProps } from './overviewPartProps';
import { OverviewSection } from './OverviewSection';
import { useOverviewStyles } from './overviewStyles';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 50;

export function MaterialsSection({
  modelId,
  summary: { materials },
}: OverviewPartProps): ReactElement {
  const styles = useOverviewStyles();
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(materials.length - rowCount, PAGE_SIZE);
  const maxUsageCount = materials[0]?.usageCount || 1;

  function openMaterial(name: string): void {
    navigation.navigate('ElementList', {
      title: name,
      entitySet: createMaterialSet(modelId, name),
    });
  }

  return (
    <OverviewSection title={TEXT.materials} detail={TEXT.materialCount(materials.length)}>
      {materials.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {TEXT.noMaterials}
        </AppText>
      )}
      {materials.slice(0, rowCount).map(({ name, usageCount }) => (
        <Touchable
          key={name}
          aria-label={TEXT.materialUsage(name, usageCount)}
          onPress={() => openMaterial(name)}
          style={styles.materialRow}
        >
          <View style={layoutStyles.row}>
            <AppText variant="row" numberOfLines={2} style={layoutStyles.fill}>
              {name}
            </AppText>
            <AppText variant="label" color="primary">
              {formatCount(usageCount)}
            </AppText>
          </View>
          <PercentBar percent={(100 * usageCount) / maxUsageCount} height={4} />
        </Touchable>
      ))}
      {nextPageSize > 0 && (
        <Button
          label={TEXT.showMore(nextPageSize)}
          variant="text"
          onPress={() => setRowCount(rowCount + nextPageSize)}
        />
      )}
    </OverviewSection>
  );
}
