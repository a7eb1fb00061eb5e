import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Select } from '../../components/common/Select';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import { listStoreys, type StoreyFilter } from '../../database/entities/entitiesDao';
import { useServices } from '../../services/servicesContext';
import { describeError } from '../../utils/describeError';
import { formatEntityName } from '../../utils/formatEntityName';

interface StoreySelectProps {
  modelId: string;
  value: StoreyFilter;
  onChange: (storey: StoreyFilter) => void;
  style?: StyleProp<ViewStyle>;
}

export function StoreySelect({ modelId, ...selectProps }: StoreySelectProps): ReactElement {
  const { cache } = useServices().databases;
  const { data: storeys = [], error } = useQuery({
    queryKey: ['storeys', modelId],
    queryFn: () => listStoreys(cache, modelId),
    staleTime: Infinity,
  });
  return (
    <Select<StoreyFilter>
      {...selectProps}
      label={ENTITIES_TEXT.storey}
      error={error && describeError(error).message}
      options={[
        { value: 'all', label: ENTITIES_TEXT.allStoreys },
        ...storeys.map((storey) => ({ value: storey.id, label: formatEntityName(storey) })),
        { value: 'none', label: ENTITIES_TEXT.noStorey },
      ]}
    />
  );
}
