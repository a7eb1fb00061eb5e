import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RawRecord, RecordListItem } from '../../engine/step/index-file/rawRecord';
import { useServices } from '../../services/servicesContext';
import { getModelInputFiles } from '../../store/library/modelInputFiles';

const PAGE_RECORD_COUNT = 200;

export function useClassRecords(
  modelId: string,
  className: string,
): UseInfiniteQueryResult<RecordListItem[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['classRecords', modelId, className],
    initialPageParam: 0,
    queryFn: async ({ pageParam: offset }) => {
      const files = await getModelInputFiles(services, modelId);
      const input = { ...files, className, offset, limit: PAGE_RECORD_COUNT };
      return services.engine.runJob('listClassRecords', input, { isInteractive: true });
    },
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_RECORD_COUNT ? lastOffset + PAGE_RECORD_COUNT : null,
    select: ({ pages }) => pages.flat(),
  });
}

export function useRawRecord(modelId: string, recordId: number): UseQueryResult<RawRecord | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['rawRecord', modelId, recordId],
    queryFn: async () => {
      const files = await getModelInputFiles(services, modelId);
      return services.engine.runJob(
        'readRawRecord',
        { ...files, id: recordId },
        { isInteractive: true },
      );
    },
  });
}
