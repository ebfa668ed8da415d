import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findReceivedChallenge, listReceivedChallenges, type ReceivedChallenge } from '../database/received-challenges';
import { useSession } from '../session/session-context';
import { revalidateReceivedChallenges } from '../sync/fetch-challenge';
import { SERVER_QUERY_KEY } from './query-client';
import { useLocalQuery } from './use-local-query';

/** Newest first. Reads the database, and checks each challenge against the server in the background. */
export function useReceivedChallenges(): UseQueryResult<ReceivedChallenge[]> {
  const session = useSession();
  useQuery({
    queryKey: [SERVER_QUERY_KEY, 'received-challenges'],
    queryFn: () => revalidateReceivedChallenges(session).then(() => null),
    notifyOnChangeProps: [],
  });
  return useLocalQuery(['received-challenges'], listReceivedChallenges);
}

/** Reads only the database. `challengeId` may be in either letter case. */
export function useReceivedChallenge(challengeId: string): UseQueryResult<ReceivedChallenge | null> {
  return useLocalQuery(['received-challenge', challengeId], (database) =>
    findReceivedChallenge(database, challengeId.toUpperCase()),
  );
}
