import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { EntitySet } from '../../database/entity-set/entitySet';
import {
  listEntityGroups,
  listEntityRows,
  type EntityRow,
} from '../../database/entity-set/entitySetDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { useServices } from '../../services/servicesContext';
import { TaskQueue } from '../../services/taskQueue';
import { compareByClassLabel } from '../../utils/classLabels';
import type { ListGroup } from './listLayout';

/** The order of a whole list. Its rows are read a page at a time, as they come into view. */
export interface ElementOrder {
  /** Unique to each load, so that pages of different lists never share a query key. */
  key: number;
  modelId: string;
  ids: number[];
  groups: ListGroup[];
}

const PAGE_SIZE = 100;
const PAGE_RETENTION_MS = 60_000;

/** A search runs at each keystroke. One that is replaced while it waits here never reaches SQLite. */
const orderQueue = new TaskQueue();
let nextOrderKey = 0;

async function loadElementOrder(cache: SqlDatabase, entitySet: EntitySet): Promise<ElementOrder> {
  const entityGroups = (await listEntityGroups(cache, entitySet)).sort(compareByClassLabel);
  const groups: ListGroup[] = [];
  let ids: number[] = [];
  for (const group of entityGroups) {
    groups.push({
      className: group.className,
      firstElementIndex: ids.length,
      elementCount: group.ids.length,
    });
    ids = ids.concat(group.ids);
  }
  return { key: nextOrderKey++, modelId: entitySet.modelId, ids, groups };
}

function createPageQuery(
  cache: SqlDatabase,
  { key, modelId, ids }: ElementOrder,
  pageIndex: number,
): UseQueryOptions<EntityRow[]> {
  const startIndex = pageIndex * PAGE_SIZE;
  return {
    queryKey: ['elementPage', key, pageIndex],
    queryFn: () => listEntityRows(cache, modelId, ids.slice(startIndex, startIndex + PAGE_SIZE)),
    staleTime: Infinity,
    gcTime: PAGE_RETENTION_MS,
  };
}

/** Keeps the previous order while another set loads, and resolves with its first page cached. */
export function useElementOrder(entitySet: EntitySet): UseQueryResult<ElementOrder> {
  const { cache } = useServices().databases;
  return useQuery({
    queryKey: ['elementOrder', entitySet],
    queryFn: async ({ client, signal }) => {
      const order = await orderQueue.enqueue(() => loadElementOrder(cache, entitySet), signal);
      await client.fetchQuery(createPageQuery(cache, order, 0));
      return order;
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Undefined while the row's page loads. The neighbouring pages are read ahead of the scroll. */
export function useElementRow(order: ElementOrder, elementIndex: number): EntityRow | undefined {
  const { cache } = useServices().databases;
  const queryClient = useQueryClient();
  const pageIndex = Math.floor(elementIndex / PAGE_SIZE);
  const { data: page } = useQuery({
    ...createPageQuery(cache, order, pageIndex),
    throwOnError: true,
  });

  useEffect(() => {
    if (!page) return;
    [pageIndex + 1, pageIndex - 1]
      .filter((index) => index >= 0 && index * PAGE_SIZE < order.ids.length)
      .forEach((index) => void queryClient.prefetchQuery(createPageQuery(cache, order, index)));
  }, [queryClient, cache, order, pageIndex, page]);

  return page?.[elementIndex % PAGE_SIZE];
}
