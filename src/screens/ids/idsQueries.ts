import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listIdsFailures,
  type FailureFilter,
  type IdsFailure,
} from '../../database/ids/idsFailureDao';
import { listIdsFiles, type IdsFile } from '../../database/ids/idsFileDao';
import { getIdsRun, listIdsRuns, type IdsRun } from '../../database/ids/idsRunDao';
import { useServices } from '../../services/servicesContext';
import { queryClient } from '../../utils/queryClient';

const PAGE_FAILURE_COUNT = 100;

export function useIdsFilesAndRuns(
  modelId: string,
): UseQueryResult<{ files: IdsFile[]; runs: IdsRun[] }> {
  const { user } = useServices().databases;
  return useQuery({
    queryKey: ['idsFilesAndRuns', modelId],
    queryFn: async () => ({
      files: await listIdsFiles(user),
      runs: await listIdsRuns(user, modelId),
    }),
  });
}

export function refreshIdsFilesAndRuns(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['idsFilesAndRuns'] });
}

export function useIdsRun(runId: string): UseQueryResult<IdsRun | null> {
  const { user } = useServices().databases;
  return useQuery({
    queryKey: ['idsRun', runId],
    queryFn: () => getIdsRun(user, runId),
    staleTime: Infinity,
  });
}

export function useIdsFailures(
  runId: string,
  filter: FailureFilter & { specificationIndex: number },
): UseInfiniteQueryResult<IdsFailure[]> {
  const { user } = useServices().databases;
  return useInfiniteQuery({
    queryKey: ['idsFailures', runId, filter],
    initialPageParam: 0,
    queryFn: ({ pageParam: firstSortRank }) =>
      listIdsFailures(user, runId, filter, { firstSortRank, limit: PAGE_FAILURE_COUNT }),
    getNextPageParam: (page) =>
      page.length === PAGE_FAILURE_COUNT ? page[page.length - 1].sortRank + 1 : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
