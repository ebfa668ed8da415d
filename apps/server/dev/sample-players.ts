import type { SubmitRunRequest } from '@benchmark/contracts';
import { createArray, DAY_MS, getDailyChallenge, TEST_IDS, type TestId } from '@benchmark/engine';
import { simulateRun } from '@benchmark/engine/simulation';
import { randomBytes, randomInt } from 'node:crypto';
import { connectDatabase, REQUEST_POOL_OPTIONS, type Database } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { refreshDistributions } from '../src/jobs/refresh-distributions';
import type { Logger } from '../src/logger';
import { submitRun } from '../src/runs/submit-run';
import { createFreeSeed, createRunRequest } from './run-request';
import { sampleDisplayName } from './sample-names';

const SAMPLE_PLAYER_COUNT = 300;
const DAILY_PLAYER_COUNT = 180;

/** Longer than a week, so that the 7-day view differs from the all-time view. */
const MAX_RUN_AGE_MS = 12 * DAY_MS;

interface StoredRun {
  test: TestId;
  seed: string;
  mode: string;
}

/** Fixed ids let a restart find the players that it has already added. */
function getSamplePlayerId(playerIndex: number): string {
  return `00000000-0000-4000-8000-${String(playerIndex).padStart(12, '0')}`;
}

function createMissingRuns(playerIndex: number, storedRuns: StoredRun[], now: Date): SubmitRunRequest[] {
  const playerSeed = getSamplePlayerId(playerIndex);
  const missingTests = TEST_IDS.filter((test) => !storedRuns.some((run) => run.test === test && run.mode === 'free'));
  const requests = missingTests.map((test) => {
    const startedAt = new Date(now.getTime() - randomInt(MAX_RUN_AGE_MS));
    return createRunRequest(simulateRun({ test, seed: createFreeSeed(), playerSeed }), startedAt);
  });
  const { date, test, seed } = getDailyChallenge(now);
  if (playerIndex < DAILY_PLAYER_COUNT && !storedRuns.some((run) => run.seed === seed)) {
    const log = simulateRun({ test, seed, playerSeed: `${playerSeed}:${date}` });
    requests.push(createRunRequest(log, now, { mode: 'daily', dailyDate: date }));
  }
  return requests;
}

async function addSamplePlayer(database: Database, playerIndex: number, now: Date): Promise<void> {
  const id = getSamplePlayerId(playerIndex);
  await database
    .insertInto('identities')
    // No token has this hash, so nobody can act as a sample player.
    .values({ id, tokenHash: randomBytes(32), displayName: sampleDisplayName(), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const storedRuns = await database
    .selectFrom('runs')
    .select(['test', 'seed', 'mode'])
    .where('identityId', '=', id)
    .execute();
  for (const request of createMissingRuns(playerIndex, storedRuns, now)) {
    const { rejectReason } = await submitRun(database, id, request, now);
    if (rejectReason !== null) {
      throw new Error(`The sample ${request.test} run with seed ${request.seed} was rejected: ${rejectReason}`);
    }
  }
}

/** Migrates the database, then adds the simulated runs that it lacks through the server's own verification. */
export async function addSamplePlayers(databaseUrl: string, now: Date, logger: Logger): Promise<void> {
  // All players queue for the pool at once, so the wait for a connection has no timeout.
  const poolOptions = { ...REQUEST_POOL_OPTIONS, max: 4, connectionTimeoutMillis: 0 };
  const { database, pool } = connectDatabase(databaseUrl, poolOptions, logger);
  try {
    await migrateDatabase(database);
    await Promise.all(createArray(SAMPLE_PLAYER_COUNT, (playerIndex) => addSamplePlayer(database, playerIndex, now)));
    await refreshDistributions(database, now);
  } finally {
    await pool.end();
  }
}
