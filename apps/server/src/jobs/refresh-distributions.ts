import { createBuckets, TEST_IDS, type TestId } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { decodeSortKey } from '../database/sort-key';

interface TestCounts {
  test: TestId;
  sortKeyCounts: [sortKey: number, count: number][];
}

/**
 * Reads only the index `runs_by_identity`, and takes no lock that a request waits for. PostgreSQL sorts and packs the
 * counts, because mapping Overdrive's 80,000 rows here would stall the event loop.
 */
async function countLatestScores(database: Database): Promise<TestCounts[]> {
  const { rows } = await sql<TestCounts>`
    WITH latest_runs AS (
      SELECT test, (array_agg(sort_key ORDER BY started_at DESC))[1] AS sort_key
      FROM runs WHERE is_ranked GROUP BY identity_id, test
    )
    SELECT test, json_agg(ARRAY[sort_key, count] ORDER BY sort_key) AS sort_key_counts
    FROM (SELECT test, sort_key, count(*) FROM latest_runs GROUP BY test, sort_key) AS counts
    GROUP BY test
  `.execute(database);
  return rows;
}

/** A distribution holds each identity's latest ranked score. */
export async function refreshDistributions(database: Database, now: Date): Promise<void> {
  const rows = await countLatestScores(database);
  for (const test of TEST_IDS) {
    const sortKeyCounts = rows.find((row) => row.test === test)?.sortKeyCounts ?? [];
    const scoreCounts = sortKeyCounts.map(([sortKey, count]) => ({ score: decodeSortKey(test, sortKey), count }));
    await database
      .updateTable('distributions')
      .set({ buckets: JSON.stringify(createBuckets(scoreCounts)), updatedAt: now })
      .where('test', '=', test)
      .execute();
  }
}
