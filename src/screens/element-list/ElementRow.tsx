import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import type { EntityRow } from '../../database/entity-set/entitySetDao';
import { formatEntityName } from '../../utils/formatEntityName';
import { useElementRow, type ElementOrder } from './elementListQueries';
import { useElementListStyles } from './elementListStyles';

interface ElementRowProps {
  order: ElementOrder;
  elementIndex: number;
  height: number;
  hasStoreyName: boolean;
  isSelected: boolean;
  onSelect: (entityId: number) => void;
}

function describeRow(
  { name, typeName, className, storeyName }: EntityRow,
  hasStoreyName: boolean,
): string {
  // Revit repeats the type's name in the element's name.
  const isTypeNameInformative = typeName && !name?.includes(typeName);
  return [hasStoreyName && storeyName, isTypeNameInformative ? typeName : className]
    .filter(Boolean)
    .join(' · ');
}

export const ElementRow = memo(function ElementRow({
  order,
  elementIndex,
  height,
  hasStoreyName,
  isSelected,
  onSelect,
}: ElementRowProps): ReactElement {
  const styles = useElementListStyles();
  const row = useElementRow(order, elementIndex);
  if (!row) {
    return (
      <View aria-busy style={[styles.skeletonRow, { height }]}>
        <View style={styles.skeletonTitle} />
        <View style={styles.skeletonDetail} />
      </View>
    );
  }
  return (
    <ListRow
      title={formatEntityName(row)}
      subtitle={describeRow(row, hasStoreyName)}
      isSelected={isSelected}
      onPress={() => onSelect(row.id)}
      maxSubtitleLineCount={1}
      style={{ height }}
    />
  );
});
