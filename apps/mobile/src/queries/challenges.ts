import { challengeIdSchema, sentChallengesSchema, type Challenge, type SentChallenge } from '@benchmark/contracts';
import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { sumSimple } from 'simple-statistics';
import { useStore } from 'zustand';
import { useSession } from '../session/session-context';
import { createChallenge, type ChallengeCreation } from '../sync/create-challenge';
import { fetchChallenge } from '../sync/fetch-challenge';
import { useCachedResource, type CachedResource } from './cached-resource';
import { SERVER_QUERY_KEY } from './query-client';

export type ChallengeState =
  | { status: 'loading' }
  /** The id is malformed or unknown, or the challenge is deleted or expired. */
  | { status: 'notFound' }
  | { status: 'unreachable'; retry: () => void }
  | { status: 'ready'; challenge: Challenge };

/** Once the state is 'ready', another player's challenge is also stored as received. */
export function useChallenge(rawChallengeId: string): ChallengeState {
  const session = useSession();
  const challengeId = challengeIdSchema.safeParse(rawChallengeId).data;
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [SERVER_QUERY_KEY, 'challenge', challengeId],
    queryFn: challengeId === undefined ? skipToken : () => fetchChallenge(session, challengeId),
  });
  if (challengeId === undefined || data === null) {
    return { status: 'notFound' };
  }
  if (data !== undefined) {
    return { status: 'ready', challenge: data };
  }
  return isError && !isFetching ? { status: 'unreachable', retry: () => void refetch() } : { status: 'loading' };
}

/** Takes a run id. An expected failure is a result, and only a storage failure is an error. */
export function useCreateChallenge(): UseMutationResult<ChallengeCreation, Error, string> {
  const session = useSession();
  return useMutation({ mutationFn: (runId) => createChallenge(session, runId) });
}

export interface SentChallenges extends CachedResource<SentChallenge[]> {
  unseenResultCount: number;
  unseenCountByChallengeId: Record<string, number>;
  /** Marks the results in `data` as seen. Its identity changes when a newer result arrives. */
  markResultsSeen: () => void;
}

export function useSentChallenges(): SentChallenges {
  const { services, settings } = useSession();
  const resource = useCachedResource({
    key: 'sent-challenges',
    schema: sentChallengesSchema,
    fetchData: (apiClient, token) => apiClient.getSentChallenges(token),
  });
  const challenges = resource.data ?? [];

  // Every `verifiedAt` is a UTC timestamp from the server's clock, so string order is chronological order.
  const lastSeenResultAt = useStore(settings, (state) => state.lastSeenResultAt);
  const unseenCountByChallengeId = Object.fromEntries(
    challenges.map(({ id, results }) => [id, results.filter((result) => result.verifiedAt > lastSeenResultAt).length]),
  );
  const newestResultAt = challenges
    .flatMap((challenge) => challenge.results)
    .reduce((newest, { verifiedAt }) => (verifiedAt > newest ? verifiedAt : newest), '');

  const markResultsSeen = useCallback(() => {
    if (newestResultAt > settings.getState().lastSeenResultAt) {
      settings.saveChanges({ lastSeenResultAt: newestResultAt }).catch(services.errorReporter.reportError);
    }
  }, [services, settings, newestResultAt]);

  const unseenResultCount = sumSimple(Object.values(unseenCountByChallengeId));
  return { ...resource, unseenResultCount, unseenCountByChallengeId, markResultsSeen };
}
