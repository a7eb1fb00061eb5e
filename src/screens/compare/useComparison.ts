import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import { getComparison, listComparisons } from '../../database/compare/compareDao';
import type { Comparison } from '../../database/compare/comparison';
import { UserFacingError } from '../../engine/userFacingError';
import { useServices } from '../../services/servicesContext';
import { queryClient } from '../../utils/queryClient';

/** The first part of the key of every query on stored comparisons. */
export const COMPARISONS_KEY = 'comparisons';

export function useComparisons(): UseQueryResult<Comparison[]> {
  const { user } = useServices().databases;
  return useQuery({ queryKey: [COMPARISONS_KEY], queryFn: () => listComparisons(user) });
}

export function useComparison(comparisonId: string): UseQueryResult<Comparison> {
  const { user } = useServices().databases;
  return useQuery({
    queryKey: [COMPARISONS_KEY, comparisonId],
    queryFn: async () => {
      const comparison = await getComparison(user, comparisonId);
      if (!comparison) throw new UserFacingError(COMPARE_TEXT.comparisonMissing);
      return comparison;
    },
  });
}

export function refreshComparisons(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [COMPARISONS_KEY] });
}
