import { useState } from 'react';
import { createEmptySet } from '../../database/entities/entitiesDao';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { useElementOrder } from '../element-list/elementListQueries';

interface QueryResult {
  title: string;
  entitySet: EntitySet;
}

interface QueryResultState {
  /** The last query that ran to its end. A later one that fails leaves it in place. */
  result: QueryResult | null;
  error: Error | null;
  isRunning: boolean;
  /** Null clears the result. */
  requestResult(request: QueryResult | null): void;
}

/** Loads a requested list before it is shown. The list then reads the same cached order. */
export function useQueryResult(modelId: string): QueryResultState {
  const [request, setRequest] = useState<QueryResult | null>(null);
  const [result, setResult] = useState<QueryResult | null>(null);
  const orderQuery = useElementOrder(request?.entitySet ?? createEmptySet(modelId));
  // An order with no observer is dropped, and the narrow layout unmounts the list during an edit.
  useElementOrder(result?.entitySet ?? createEmptySet(modelId));

  const isLoaded = request === null || (orderQuery.isSuccess && !orderQuery.isPlaceholderData);
  if (isLoaded && result !== request) setResult(request);

  return {
    result,
    error: request && orderQuery.error,
    isRunning: request !== null && orderQuery.isFetching,
    requestResult(nextRequest): void {
      setRequest(nextRequest);
      // An unchanged query has an unchanged key, which would not be read again.
      if (orderQuery.isError) void orderQuery.refetch();
    },
  };
}
