import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Select } from '../../components/common/Select';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import type { Search } from '../../database/entities/entitiesDao';
import { getGroupClass } from '../../engine/model/elements';
import type { ClassCount } from '../../engine/model/modelSummary';
import { layoutStyles } from '../../theme/layoutStyles';
import { getPluralClassLabel } from '../../utils/classLabels';
import { StoreySelect } from './StoreySelect';

type SearchFilter = Omit<Search, 'text'>;

export const NO_SEARCH_FILTER: SearchFilter = { groupClass: null, storey: 'all' };

interface SearchFilterDialogProps {
  modelId: string;
  classCounts: ClassCount[];
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
  onClose: () => void;
}

export function SearchFilterDialog({
  modelId,
  classCounts,
  filter,
  onChange,
  onClose,
}: SearchFilterDialogProps): ReactElement {
  const groupClasses = classCounts
    .filter(({ isElement }) => isElement)
    .map(({ name }) => getGroupClass(name));
  const typeOptions = [...new Set(groupClasses)]
    .map((value) => ({ value, label: getPluralClassLabel(value), description: value }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const clearFilter = (): void => {
    onChange(NO_SEARCH_FILTER);
    onClose();
  };
  return (
    <Dialog
      title={ENTITIES_TEXT.filterTitle}
      onClose={onClose}
      actions={
        <>
          <Button
            label={ENTITIES_TEXT.clearFilter}
            variant="quiet"
            onPress={clearFilter}
            style={layoutStyles.fill}
          />
          <Button label={COMMON_TEXT.done} onPress={onClose} style={layoutStyles.fill} />
        </>
      }
    >
      <Select
        label={ENTITIES_TEXT.type}
        value={filter.groupClass}
        options={[{ value: null, label: ENTITIES_TEXT.anyType }, ...typeOptions]}
        onChange={(groupClass) => onChange({ ...filter, groupClass })}
      />
      <StoreySelect
        modelId={modelId}
        value={filter.storey}
        onChange={(storey) => onChange({ ...filter, storey })}
      />
    </Dialog>
  );
}
