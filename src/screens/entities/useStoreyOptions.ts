import { useQuery } from '@tanstack/react-query';
import type { SelectOption } from '../../components/common/selectOption';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import { listStoreys, type StoreyFilter } from '../../database/entities/entitiesDao';
import { useServices } from '../../services/servicesContext';
import { formatEntityName } from '../../utils/formatEntityName';

export function useStoreyOptions(modelId: string): SelectOption<StoreyFilter>[] {
  const { cache } = useServices().databases;
  const { data: storeys = [] } = useQuery({
    queryKey: ['storeys', modelId],
    queryFn: () => listStoreys(cache, modelId),
    staleTime: Infinity,
    throwOnError: true,
  });
  const hasSeveralBuildings = new Set(storeys.map(({ parentName }) => parentName)).size > 1;
  return [
    { value: 'all', label: ENTITIES_TEXT.allStoreys },
    ...storeys.map((storey) => ({
      value: storey.id,
      label: formatEntityName(storey),
      description: (hasSeveralBuildings && storey.parentName) || undefined,
    })),
    { value: 'none', label: ENTITIES_TEXT.noStorey },
  ];
}
