import { memo, type ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import type { RecordListItem } from '../../engine/step/index-file/rawRecord';

interface RecordRowProps {
  record: RecordListItem;
  isSelected: boolean;
  onSelect: (recordId: number) => void;
}

export const RecordRow = memo(function RecordRow({
  record: { id, name, preview },
  isSelected,
  onSelect,
}: RecordRowProps): ReactElement {
  return (
    <ListRow
      title={name?.trim() || `#${id}`}
      subtitle={name?.trim() ? `#${id}` : preview}
      maxSubtitleLineCount={1}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    />
  );
});
