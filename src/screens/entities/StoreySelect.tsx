import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Select } from '../../components/common/Select';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import type { StoreyFilter } from '../../database/entities/entitiesDao';
import { useStoreyOptions } from './useStoreyOptions';

interface StoreySelectProps {
  modelId: string;
  value: StoreyFilter;
  onChange: (storey: StoreyFilter) => void;
  style?: StyleProp<ViewStyle>;
}

export function StoreySelect({ modelId, ...selectProps }: StoreySelectProps): ReactElement {
  return (
    <Select {...selectProps} label={ENTITIES_TEXT.storey} options={useStoreyOptions(modelId)} />
  );
}
