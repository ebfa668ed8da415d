import { TEST_IDS } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from './connection';
import { lockIdentity } from './identities';
import { updateLeaderboardEntries } from './leaderboards';

/** Leaves a tombstone for any `runId`, because the run's submission can still be in flight. */
export function deleteRun(database: Database, identityId: string, runId: string, now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockIdentity(transaction, identityId);
    const run = await transaction
      .deleteFrom('runs')
      .where('id', '=', runId)
      .where('identityId', '=', identityId)
      // As text, because `pg` parses a date in the process's time zone.
      .returning(['test', sql<string | null>`daily_date::text`.as('dailyDate')])
      .executeTakeFirst();
    await transaction
      .insertInto('runTombstones')
      .values({ identityId, runId, dailyDate: run?.dailyDate })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (run !== undefined) {
      await updateLeaderboardEntries(transaction, [identityId], run.test, now);
    }
  });
}

/** The foreign keys delete each run's challenge. */
async function deleteAllRuns(transaction: Database, identityId: string, now: Date): Promise<void> {
  await lockIdentity(transaction, identityId);
  const { rows } = await sql<{ test: string }>`
    WITH deleted_runs AS (DELETE FROM runs WHERE identity_id = ${identityId} RETURNING identity_id, id, daily_date, test),
    tombstones AS (INSERT INTO run_tombstones SELECT identity_id, id, daily_date FROM deleted_runs)
    SELECT DISTINCT test FROM deleted_runs
  `.execute(transaction);
  for (const test of TEST_IDS.filter((testId) => rows.some((row) => row.test === testId))) {
    await updateLeaderboardEntries(transaction, [identityId], test, now);
  }
}

/** Keeps the identity and its tombstones, so that the token can still authorize `deleteIdentity`. */
export function deleteIdentityData(database: Database, identityId: string, now: Date): Promise<void> {
  return database.transaction().execute((transaction) => deleteAllRuns(transaction, identityId, now));
}

export function deleteIdentity(database: Database, identityId: string, now: Date): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await deleteAllRuns(transaction, identityId, now);
    await transaction.deleteFrom('identities').where('id', '=', identityId).execute();
  });
}
