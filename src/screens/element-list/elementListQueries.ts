import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { countEntities, type EntityGroup } from '../../database/entity-set/entityGroup';
import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  listEntityGroups,
  listGroupRows,
  type ListedEntityRow,
} from '../../database/entity-set/entitySetDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { useServices } from '../../services/servicesContext';
import { TaskQueue } from '../../services/taskQueue';
import { compareByClassLabel } from '../../utils/classLabels';

/** The order of a whole list. Its rows are read a page at a time, as they come into view. */
export interface ElementOrder {
  /** Unique to each load, so that pages of different lists never share a query key. */
  key: number;
  modelId: string;
  elementCount: number;
  groups: EntityGroup[];
}

const PAGE_SIZE = 50;
const RETENTION_MS = 60_000;

/** A search runs at each keystroke. One that is replaced while it waits here never reaches SQLite. */
const orderQueue = new TaskQueue();
let nextOrderKey = 0;

async function loadElementOrder(cache: SqlDatabase, entitySet: EntitySet): Promise<ElementOrder> {
  const groups = (await listEntityGroups(cache, entitySet)).sort(compareByClassLabel);
  const { modelId } = entitySet;
  return { key: nextOrderKey++, modelId, elementCount: countEntities(groups), groups };
}

function createPageQuery(
  cache: SqlDatabase,
  { key, modelId, groups }: ElementOrder,
  pageIndex: number,
): UseQueryOptions<ListedEntityRow[]> {
  const startIndex = pageIndex * PAGE_SIZE;
  return {
    queryKey: ['elementPage', key, pageIndex],
    queryFn: () => listGroupRows(cache, modelId, groups, startIndex, startIndex + PAGE_SIZE),
    staleTime: Infinity,
    gcTime: RETENTION_MS,
  };
}

/** Resolves with the first page of rows cached. */
export function createOrderQuery(
  cache: SqlDatabase,
  entitySet: EntitySet,
): UseQueryOptions<ElementOrder> {
  return {
    queryKey: ['elementOrder', entitySet],
    queryFn: async ({ client, signal }) => {
      const order = await orderQueue.enqueue(() => loadElementOrder(cache, entitySet), signal);
      await client.fetchQuery(createPageQuery(cache, order, 0));
      return order;
    },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: RETENTION_MS,
  };
}

/** Keeps the previous order while another set loads. */
export function useElementOrder(entitySet: EntitySet): UseQueryResult<ElementOrder> {
  const { cache } = useServices().databases;
  return useQuery({ ...createOrderQuery(cache, entitySet), placeholderData: keepPreviousData });
}

/** Undefined while the row's page loads. A page's middle row reads the neighbouring pages ahead. */
export function useElementRow(
  order: ElementOrder,
  elementIndex: number,
): ListedEntityRow | undefined {
  const { cache } = useServices().databases;
  const queryClient = useQueryClient();
  const pageIndex = Math.floor(elementIndex / PAGE_SIZE);
  const { data: page } = useQuery({
    ...createPageQuery(cache, order, pageIndex),
    throwOnError: true,
  });

  const isMiddleRow = elementIndex % PAGE_SIZE === PAGE_SIZE / 2;
  useEffect(() => {
    if (!isMiddleRow) return;
    [pageIndex + 1, pageIndex - 1]
      .filter((index) => index >= 0 && index * PAGE_SIZE < order.elementCount)
      .forEach((index) => void queryClient.prefetchQuery(createPageQuery(cache, order, index)));
  }, [queryClient, cache, order, pageIndex, isMiddleRow]);

  return page?.[elementIndex % PAGE_SIZE];
}
