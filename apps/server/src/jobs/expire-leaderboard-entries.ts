import { TEST_IDS, type TestId } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { updateLeaderboardEntries } from '../database/leaderboards';

/** Small enough that a batch holds its row locks for only a few milliseconds. */
const BATCH_SIZE = 100;

/** Returns the number of identities that had an expired entry. */
function expireBatch(database: Database, test: TestId, now: Date): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const expiredEntries = transaction
      .selectFrom('leaderboardEntries')
      .select('identityId')
      .where('test', '=', test)
      .where('expiresAt', '<=', now)
      .orderBy('expiresAt')
      .limit(BATCH_SIZE);
    const identities = await transaction
      .selectFrom('identities')
      .select('id')
      .where('id', 'in', expiredEntries)
      .orderBy('id')
      .forUpdate()
      .execute();
    const identityIds = identities.map((identity) => identity.id);
    await updateLeaderboardEntries(transaction, identityIds, test, now);
    return identityIds.length;
  });
}

/** Skips locked rows, so that it never waits for a submission while it holds a lock of its own. */
async function deleteEmptyCounts(database: Database): Promise<void> {
  await sql`
    DELETE FROM leaderboard_counts
    WHERE (test, period, shift, prefix) IN (
      SELECT test, period, shift, prefix FROM leaderboard_counts WHERE player_count = 0 FOR UPDATE SKIP LOCKED
    )
  `.execute(database);
}

/** Replaces each 7-day entry that is too old with the identity's next best run, and removes past daily entries. */
export async function expireLeaderboardEntries(database: Database, now: Date): Promise<void> {
  for (const test of TEST_IDS) {
    let identityCount: number;
    do {
      identityCount = await expireBatch(database, test, now);
    } while (identityCount > 0);
  }
  await deleteEmptyCounts(database);
}
