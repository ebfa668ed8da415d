import { CHALLENGE_ID_ALPHABET, CHALLENGE_ID_LENGTH, challengeIdSchema } from '@benchmark/contracts';
import { createArray, DAY_MS, type TestId } from '@benchmark/engine';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import { randomInt } from 'node:crypto';
import { ApiError } from '../http/api-error';
import type { Database } from './connection';
import { lockIdentity } from './identities';
import type { Schema } from './schema';

export const CHALLENGE_LIFETIME_DAYS = 30;
const SENT_CHALLENGE_LIMIT = 100;
const RESULT_LIMIT = 50;

export interface StoredChallenge {
  id: string;
  test: TestId;
  seed: string;
  engineVersion: string;
  creatorId: string;
  creatorName: string;
  creatorScore: number;
  createdAt: Date;
  expiresAt: Date;
}

interface StoredResult {
  challengeId: string;
  runId: string;
  displayName: string;
  score: number;
  verifiedAt: Date;
  /** The number of results of the challenge, before `RESULT_LIMIT`. */
  resultCount: number;
}

type ChallengeQuery = SelectQueryBuilder<Schema, 'challenges' | 'runs' | 'identities', StoredChallenge>;

function selectChallenges(database: Database): ChallengeQuery {
  return database
    .selectFrom('challenges')
    .innerJoin('runs', 'runs.id', 'challenges.runId')
    .innerJoin('identities', 'identities.id', 'challenges.creatorId')
    .select(['challenges.id', 'test', 'seed', 'engineVersion', 'creatorId', 'challenges.createdAt', 'expiresAt'])
    .select(['displayName as creatorName', 'score as creatorScore'])
    .$narrowType<{ creatorScore: NotNull }>();
}

function createChallengeId(): string {
  const sampleCharacter = (): string => CHALLENGE_ID_ALPHABET.charAt(randomInt(CHALLENGE_ID_ALPHABET.length));
  return createArray(CHALLENGE_ID_LENGTH, sampleCharacter).join('');
}

/** Includes expired challenges. */
export function findChallenge(database: Database, id: string): Promise<StoredChallenge | undefined> {
  return selectChallenges(database).where('challenges.id', '=', id).executeTakeFirst();
}

/** Returns undefined if `rawId` is malformed, unknown, deleted or expired. */
export async function findOpenChallenge(
  database: Database,
  rawId: string,
  now: Date,
): Promise<StoredChallenge | undefined> {
  const { data: id } = challengeIdSchema.safeParse(rawId);
  const challenge = id === undefined ? undefined : await findChallenge(database, id);
  return challenge !== undefined && now <= challenge.expiresAt ? challenge : undefined;
}

async function assertVerifiedRun(transaction: Database, identityId: string, runId: string): Promise<void> {
  const { status } = await transaction
    .selectFrom('runs')
    .select('status')
    .where('id', '=', runId)
    .where('identityId', '=', identityId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `The caller has no run with runId ${runId}`));
  if (status !== 'verified') {
    throw new ApiError('run_not_verified', `The run with runId ${runId} is ${status}`);
  }
}

/** Idempotent in `runId` while the challenge is open. After its expiry, a call creates another. */
export function createChallenge(
  database: Database,
  creatorId: string,
  runId: string,
  now: Date,
): Promise<StoredChallenge> {
  return database.transaction().execute(async (transaction) => {
    await lockIdentity(transaction, creatorId);
    await assertVerifiedRun(transaction, creatorId, runId);
    const expiresAt = new Date(now.getTime() + CHALLENGE_LIFETIME_DAYS * DAY_MS);
    const openChallengeQuery = selectChallenges(transaction).where('runId', '=', runId).where('expiresAt', '>=', now);
    let challenge = await openChallengeQuery.executeTakeFirst();
    // The loop repeats only if the random id is already taken.
    while (challenge === undefined) {
      await transaction
        .insertInto('challenges')
        .values({ id: createChallengeId(), runId, creatorId, createdAt: now, expiresAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      challenge = await openChallengeQuery.executeTakeFirst();
    }
    return challenge;
  });
}

/** Newest first. */
export function listSentChallenges(database: Database, creatorId: string): Promise<StoredChallenge[]> {
  return selectChallenges(database)
    .where('creatorId', '=', creatorId)
    .orderBy('challenges.createdAt', 'desc')
    .limit(SENT_CHALLENGE_LIMIT)
    .execute();
}

/** Newest first. */
export async function listChallengeResults(database: Database, challengeIds: string[]): Promise<StoredResult[]> {
  const { rows } = await sql<StoredResult>`
    SELECT results.*, (SELECT display_name FROM identities WHERE id = results.identity_id)
    FROM unnest(${challengeIds}::text[]) AS challenge (id),
      LATERAL (
        SELECT challenge_id, identity_id, id AS run_id, score, received_at AS verified_at,
          count(*) OVER ()::integer AS result_count
        FROM runs WHERE challenge_id = challenge.id ORDER BY received_at DESC LIMIT ${RESULT_LIMIT}
      ) AS results
    ORDER BY verified_at DESC
  `.execute(database);
  return rows;
}
