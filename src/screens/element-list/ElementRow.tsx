import { memo, type ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import type { ListedEntityRow } from '../../database/entity-set/entitySetDao';
import { formatEntityName } from '../../utils/formatEntityName';
import { useElementRow, type ElementOrder } from './elementListQueries';
import { useElementListStyles } from './elementListStyles';
import { formatRowSubtitle, type RowSubtitleKind } from './formatRowSubtitle';
import { SkeletonRow } from './SkeletonRow';

interface ElementRowProps {
  order: ElementOrder;
  elementIndex: number;
  height: number;
  subtitleKind: RowSubtitleKind;
  selectedId: number | null;
  onSelect: (row: ListedEntityRow) => void;
}

export const ElementRow = memo(function ElementRow({
  order,
  elementIndex,
  height,
  subtitleKind,
  selectedId,
  onSelect,
}: ElementRowProps): ReactElement {
  const styles = useElementListStyles();
  const row = useElementRow(order, elementIndex);
  if (!row) return <SkeletonRow height={height} />;
  const isSelected = row.id === selectedId;
  return (
    <ListRow
      title={formatEntityName(row)}
      subtitle={formatRowSubtitle(row, subtitleKind)}
      isSelected={isSelected}
      onPress={() => onSelect(row)}
      maxSubtitleLineCount={1}
      style={[!isSelected && styles.opaque, { height }]}
    />
  );
});
