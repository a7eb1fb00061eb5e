import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { COMMON_TEXT } from '../constants/text/commonText';
import { getModelSummary } from '../database/model/modelDao';
import type { ModelSummary } from '../engine/model/modelSummary';
import { UserFacingError } from '../engine/userFacingError';
import { useServices } from '../services/servicesContext';

export function useModelSummary(modelId: string): UseQueryResult<ModelSummary> {
  const { cache } = useServices().databases;
  return useQuery({
    queryKey: ['modelSummary', modelId],
    queryFn: async () => {
      const summary = await getModelSummary(cache, modelId);
      if (!summary) throw new UserFacingError(COMMON_TEXT.modelNotLoaded, COMMON_TEXT.reopenModel);
      return summary;
    },
    staleTime: Infinity,
  });
}
