import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { listSavedQueries, type SavedQuery } from '../../database/query/savedQueryDao';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { useServices } from '../../services/servicesContext';

type SavedQueryChange = (user: SqlDatabase) => Promise<void>;

const QUERY_KEY = ['savedQueries'];

export function useSavedQueries(): UseQueryResult<SavedQuery[]> {
  const { user } = useServices().databases;
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => listSavedQueries(user) });
}

/** Applies a change and refreshes the list. A failure shows as a notice, and skips `onSuccess`. */
export function useChangeSavedQueries(): (
  change: SavedQueryChange,
  onSuccess?: () => void,
) => void {
  const { user } = useServices().databases;
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (change: SavedQueryChange) => change(user),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return (change, onSuccess) => mutate(change, { onSuccess });
}
