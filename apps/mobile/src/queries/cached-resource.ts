import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import type { ApiClient } from '../api/clients';
import { findCachedResponse, saveCachedResponse } from '../database/cached-responses';
import { useSession } from '../session/session-context';
import { useIsOnline } from '../sync/use-sync';
import { SERVER_QUERY_KEY } from './query-client';
import { useLocalQuery } from './use-local-query';

/** A screen that mounts within this time of a fetch reuses its response. */
const STALE_TIME_MS = 60_000;

export interface CachedResource<Data> {
  /** The latest response, from the server or from the database. */
  data: Data | undefined;
  fetchedAt: Date | null;
  /** True while there is neither data nor a failure to show. */
  isLoading: boolean;
  isFetching: boolean;
  /** True if the last fetch failed or the phone is offline. */
  hasFailed: boolean;
  refetch: () => Promise<void>;
}

interface ResourceOptions<Data> {
  /** Must contain every value that `fetchData` depends on. */
  key: string;
  schema: z.ZodType<Data>;
  fetchData: (apiClient: ApiClient, token: string) => Promise<Data>;
  /** Returns true for a response that must not be shown any more. */
  isExpired?: (fetchedAt: Date) => boolean;
}

/** Reads from the server, keeps the last response in the database, and serves that until a fetch succeeds. */
export function useCachedResource<Data>(options: ResourceOptions<Data>): CachedResource<Data> {
  const { key, schema, fetchData, isExpired } = options;
  const { services, database, identity } = useSession();
  const isOnline = useIsOnline();
  const cacheQuery = useLocalQuery(['cached-response', key], () => findCachedResponse(database, key, schema));
  const serverQuery = useQuery({
    queryKey: [SERVER_QUERY_KEY, key],
    staleTime: STALE_TIME_MS,
    async queryFn({ signal }) {
      const body = await identity.sendAuthorizedRequest((token) => fetchData(services.apiClient, token));
      const response = { body, fetchedAt: services.clock.getCurrentDate() };
      // A cancelled fetch may be older than the one that replaced it.
      if (!signal.aborted) {
        await saveCachedResponse(database, key, response).catch(services.errorReporter.reportError);
      }
      return response;
    },
  });

  const refetchQuery = serverQuery.refetch;
  const refetch = useCallback(async () => {
    await refetchQuery({ cancelRefetch: false });
  }, [refetchQuery]);

  const latestResponse = serverQuery.data ?? cacheQuery.data;
  const response = latestResponse && !isExpired?.(latestResponse.fetchedAt) ? latestResponse : null;
  const hasFailed = serverQuery.isError || !isOnline;
  return {
    data: response?.body,
    fetchedAt: response?.fetchedAt ?? null,
    isLoading: response === null && (cacheQuery.isPending || !hasFailed),
    isFetching: serverQuery.isFetching,
    hasFailed,
    refetch,
  };
}
