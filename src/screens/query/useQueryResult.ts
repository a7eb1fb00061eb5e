import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { runQuery } from '../../database/query/queryDao';
import type { QueryRow } from '../../database/query/queryRow';
import type { ClassCount } from '../../engine/model/modelSummary';
import { useServices } from '../../services/servicesContext';
import { createOrderQuery } from '../element-list/elementListQueries';

interface QueryRequest {
  title: string;
  rows: QueryRow[];
}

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
  requestResult: (request: QueryRequest | null) => void;
}

/** Loads a requested list before it is shown. The list then reads the same cached order. */
export function useQueryResult(modelId: string, classCounts: ClassCount[]): QueryResultState {
  const { cache } = useServices().databases;
  const [result, setResult] = useState<QueryResult | null>(null);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: async ({ title, rows }: QueryRequest, { client }) => {
      const entitySet = await runQuery(cache, modelId, classCounts, rows);
      await client.fetchQuery(createOrderQuery(cache, entitySet));
      return { title, entitySet };
    },
    // The screen shows the error inline, in place of the default notice.
    onError: undefined,
  });

  const requestResult = useCallback(
    (request: QueryRequest | null): void => {
      if (request) {
        mutate(request, { onSuccess: (nextResult) => setResult(nextResult) });
      } else {
        reset();
        setResult(null);
      }
    },
    [mutate, reset],
  );

  return { result, error, isRunning: isPending, requestResult };
}
