import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listSpaceIds } from '../../database/viewer/viewerDao';
import { useServices } from '../../services/servicesContext';
import type { StyleRule } from '../../viewer/model/elementStates';

/** Rules that hide the models' spaces. Until a model's ids are read, its rule hides all of it. */
export function useSpaceRules(modelIds: readonly string[]): StyleRule[] {
  const { cache } = useServices().databases;
  return useQueries({
    queries: modelIds.map((modelId) => ({
      queryKey: ['spaceIds', modelId],
      queryFn: () => listSpaceIds(cache, modelId),
      staleTime: Infinity,
      throwOnError: true,
    })),
    combine: useCallback(
      (results: UseQueryResult<number[]>[]): StyleRule[] =>
        results.map(({ data }, index) => ({
          modelId: modelIds[index],
          ids: data,
          visibility: 'hidden',
        })),
      [modelIds],
    ),
  });
}
