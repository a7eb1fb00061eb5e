import { memo, type ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import type { ClassCount } from '../../engine/model/modelSummary';
import { getClassIcon } from '../../utils/classIcons';
import { getPluralClassLabel } from '../../utils/classLabels';
import { formatCount } from '../../utils/formatNumber';

interface ClassRowProps {
  classCount: ClassCount;
  isSelected: boolean;
  onSelect: (classCount: ClassCount) => void;
}

export const ClassRow = memo(function ClassRow({
  classCount,
  isSelected,
  onSelect,
}: ClassRowProps): ReactElement {
  const { name, count, isElement } = classCount;
  return (
    <ListRow
      title={getPluralClassLabel(name)}
      subtitle={name}
      icon={isElement ? getClassIcon(name) : undefined}
      value={formatCount(count)}
      isSelected={isSelected}
      onPress={() => onSelect(classCount)}
    />
  );
});
