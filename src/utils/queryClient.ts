import { QueryClient } from '@tanstack/react-query';
import { showErrorNotice } from './showNotice';

/** Every query reads local storage, so none waits for a network or gains from a retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always', onError: showErrorNotice },
  },
});

/** Drops the results that no screen shows, and reads the others again. */
export function discardQueryResults(): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}
