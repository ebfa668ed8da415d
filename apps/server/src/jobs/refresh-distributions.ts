import { createBuckets, TEST_IDS, type TestId } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { decodeSortKey } from '../database/sort-key';

interface SortKeyCount {
  test: TestId;
  sortKey: number;
  count: number;
}

/** Reads only the index `runs_by_identity`, and takes no lock that a request waits for. */
async function countLatestScores(database: Database): Promise<SortKeyCount[]> {
  const { rows } = await sql<SortKeyCount>`
    SELECT test, sort_key, count(*)::integer
    FROM (
      SELECT test, (array_agg(sort_key ORDER BY started_at DESC))[1] AS sort_key
      FROM runs WHERE is_ranked GROUP BY identity_id, test
    ) AS latest_runs
    GROUP BY test, sort_key
  `.execute(database);
  return rows;
}

/** A distribution holds each identity's latest ranked score. */
export async function refreshDistributions(database: Database, now: Date): Promise<void> {
  const sortKeyCounts = await countLatestScores(database);
  for (const test of TEST_IDS) {
    const scoreCounts = sortKeyCounts
      .filter((row) => row.test === test)
      .map(({ sortKey, count }) => ({ score: decodeSortKey(test, sortKey), count }));
    await database
      .updateTable('distributions')
      .set({ buckets: JSON.stringify(createBuckets(scoreCounts)), updatedAt: now })
      .where('test', '=', test)
      .execute();
  }
}
