import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Select } from '../../../components/common/Select';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { ModelPair, Side } from '../../../database/compare/comparison';
import type { ModelFile } from '../../../database/library/modelFile';
import { formatDateTime } from '../../../utils/formatDate';
import { formatFileSize } from '../../../utils/formatNumber';

interface ModelSelectProps {
  side: Side;
  control: Control<ModelPair>;
  models: ModelFile[];
}

export function ModelSelect({ side, control, models }: ModelSelectProps): ReactElement {
  const { field, fieldState } = useController({ control, name: side });
  return (
    <Select
      label={COMPARE_TEXT.modelLabels[side]}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      options={models.map(({ id, name, sizeBytes, openedAt }) => ({
        value: id,
        label: name,
        description: `${formatFileSize(sizeBytes)} · ${formatDateTime(openedAt)}`,
      }))}
    />
  );
}
