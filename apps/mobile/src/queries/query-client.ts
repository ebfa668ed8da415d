import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { reportUnexpectedError } from '../services/report-unexpected-error';
import type { ErrorReporter } from '../services/services';

/** The first element of a query key: where the query reads from. */
export const LOCAL_QUERY_KEY = 'local';
export const SERVER_QUERY_KEY = 'server';

export function createQueryClient(errorReporter: ErrorReporter): QueryClient {
  const cacheConfig = { onError: (error: Error) => reportUnexpectedError(errorReporter, error) };
  return new QueryClient({
    queryCache: new QueryCache(cacheConfig),
    mutationCache: new MutationCache(cacheConfig),
    // `RequestGate` and the sync triggers replace the library's process-wide online and focus managers.
    // SQLite is the cache, so an unobserved query is discarded and a screen never mounts with outdated rows.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnWindowFocus: false, retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Cancels first, because invalidation alone does not restart a first fetch that began before the change. */
async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Call after a database write. `key` restricts the refresh to the queries with that prefix. */
export function refreshLocalQueries(queryClient: QueryClient, key: QueryKey = []): Promise<void> {
  return refreshQueries(queryClient, [LOCAL_QUERY_KEY, ...key]);
}

export function refreshServerQueries(queryClient: QueryClient): Promise<void> {
  return refreshQueries(queryClient, [SERVER_QUERY_KEY]);
}
