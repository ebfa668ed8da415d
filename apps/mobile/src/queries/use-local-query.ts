import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Database } from '../database/schema';
import { useSession } from '../session/session-context';
import { LOCAL_QUERY_KEY } from './query-client';

/** Local data changes only through a write, which refreshes it. A failed read reaches the error boundary. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, throwOnError: true };

/** `key` must contain every value that `readData` depends on. */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({ ...LOCAL_QUERY_OPTIONS, queryKey: [LOCAL_QUERY_KEY, ...key], queryFn: () => readData(database) });
}
