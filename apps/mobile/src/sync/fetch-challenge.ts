import type { Challenge } from '@benchmark/contracts';
import { hasErrorCode } from '../api/errors';
import {
  listReceivedChallenges,
  removeSenderIfUnexpired,
  saveReceivedChallenge,
} from '../database/received-challenges';
import { refreshLocalQueries } from '../queries/query-client';
import type { SyncContext } from './sync-context';

/** Fetches a challenge and updates its stored copy. Null if it is unknown, deleted or expired. */
export async function fetchChallenge(context: SyncContext, challengeId: string): Promise<Challenge | null> {
  const { services, database, queryClient, identity } = context;
  let challenge = null;
  try {
    challenge = await identity.sendAuthorizedRequest((token) => services.apiClient.getChallenge(token, challengeId));
    if (!challenge.isOwn) {
      await saveReceivedChallenge(database, challenge, services.clock.getCurrentDate());
    }
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    await removeSenderIfUnexpired(database, challengeId, services.clock.getCurrentDate());
  }
  await refreshLocalQueries(queryClient);
  return challenge;
}

/** Fetches each unexpired received challenge again, so that a sender's deletion or new name reaches this phone. */
export async function revalidateReceivedChallenges(context: SyncContext): Promise<void> {
  const now = context.services.clock.getCurrentDate();
  for (const { id, sender, expiresAt } of await listReceivedChallenges(context.database)) {
    if (sender !== null && new Date(expiresAt) > now) {
      await fetchChallenge(context, id);
    }
  }
}
