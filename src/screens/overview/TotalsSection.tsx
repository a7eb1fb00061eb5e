import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { OVERVIEW_TEXT as TEXT } from '../../constants/text/overviewText';
import { createAllElementsSet } from '../../database/overview/overviewDao';
import { formatCount } from '../../utils/formatNumber';
import type { OverviewPartProps } from './overviewPartProps';
import { OverviewSection } from './OverviewSection';

export function TotalsSection({ modelId, summary }: OverviewPartProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <OverviewSection title={TEXT.totals}>
      <ListRow
        icon="database-outline"
        title={TEXT.entities}
        subtitle={TEXT.entitiesHint}
        value={formatCount(summary.entityCount)}
        onPress={() => navigate('ModelTabs', { modelId, screen: 'Entities' })}
      />
      <ListRow
        icon="cube-outline"
        title={TEXT.elements}
        subtitle={TEXT.elementsHint}
        value={formatCount(summary.elementCount)}
        onPress={() =>
          navigate('ElementList', {
            title: TEXT.elements,
            entitySet: createAllElementsSet(modelId),
          })
        }
      />
      <ListRow
        icon="format-list-group"
        title={TEXT.propertySets}
        subtitle={TEXT.sharedRecordsHint}
        value={formatCount(summary.propertySetCount)}
        onPress={() => navigate('RecordList', { modelId, className: 'IfcPropertySet' })}
      />
      <ListRow
        icon="format-list-bulleted"
        title={TEXT.properties}
        subtitle={TEXT.sharedRecordsHint}
        value={formatCount(summary.propertyCount)}
        onPress={() => navigate('Query', { modelId })}
      />
    </OverviewSection>
  );
}
