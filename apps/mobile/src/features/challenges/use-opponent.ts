import { useChallenge } from '../../queries/challenges';
import { useReceivedChallenge } from '../../queries/received-challenges';
import type { Opponent } from './head-to-head';

/**
 * The sender and their score, from the database, so that a result shows offline and after its link expires.
 * Undefined while loading. Null if the sender deleted the challenge, or if the player's own link is not fetched.
 */
export function useOpponent(challengeId: string): Opponent | null | undefined {
  // This request also applies the sender's deletion or new name to the stored challenge.
  const lookup = useChallenge(challengeId);
  const { data: receivedChallenge } = useReceivedChallenge(challengeId);
  if (lookup.status === 'ready' && lookup.challenge.isOwn) {
    return { name: 'The run you sent', score: lookup.challenge.creatorScore };
  }
  return receivedChallenge && receivedChallenge.sender;
}
