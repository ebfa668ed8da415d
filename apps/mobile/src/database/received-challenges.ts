import type { Challenge } from '@benchmark/contracts';
import { findAttempt, loadAttempts, type Attempt } from './attempts';
import type { Database, ReceivedChallengesTable } from './schema';

const LISTED_CHALLENGE_LIMIT = 100;

export interface ReceivedChallenge extends Omit<ReceivedChallengesTable, 'senderName' | 'senderScore'> {
  /** Null after the sender has deleted the challenge. */
  sender: { name: string; score: number } | null;
  attempt: Attempt;
}

function toReceivedChallenge(row: ReceivedChallengesTable, attempt: Attempt): ReceivedChallenge {
  const { senderName: name, senderScore: score, ...fields } = row;
  return { ...fields, sender: name === null || score === null ? null : { name, score }, attempt };
}

/** For a challenge that is already stored, updates only the sender's name. */
export async function saveReceivedChallenge(database: Database, challenge: Challenge, openedAt: Date): Promise<void> {
  const { id, test, seed, engineVersion, expiresAt, creatorName: senderName, creatorScore: senderScore } = challenge;
  await database
    .insertInto('receivedChallenges')
    .values({ id, test, seed, engineVersion, expiresAt, senderName, senderScore, openedAt: openedAt.toISOString() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ senderName, senderScore }))
    .execute();
}

/** Call when the server no longer has the challenge. Before `expiresAt`, that means that the sender deleted it. */
export async function removeSenderIfUnexpired(database: Database, challengeId: string, now: Date): Promise<void> {
  await database
    .updateTable('receivedChallenges')
    .set({ senderName: null, senderScore: null })
    .where('id', '=', challengeId)
    .where('expiresAt', '>', now.toISOString())
    .execute();
}

export async function findReceivedChallenge(
  database: Database,
  challengeId: string,
): Promise<ReceivedChallenge | null> {
  const row = await database
    .selectFrom('receivedChallenges')
    .selectAll()
    .where('id', '=', challengeId)
    .executeTakeFirst();
  return row === undefined ? null : toReceivedChallenge(row, await findAttempt(database, challengeId));
}

/** Newest first. Omits a challenge that its sender deleted before the player took it. */
export async function listReceivedChallenges(database: Database): Promise<ReceivedChallenge[]> {
  const rows = await database
    .selectFrom('receivedChallenges')
    .selectAll()
    .orderBy('openedAt', 'desc')
    .limit(LISTED_CHALLENGE_LIMIT)
    .execute();
  const challengeIds = rows.map((row) => row.id);
  const getAttempt = await loadAttempts(database, challengeIds);
  return rows
    .map((row) => toReceivedChallenge(row, getAttempt(row.id)))
    .filter(({ sender, attempt }) => sender !== null || attempt.status === 'played');
}
