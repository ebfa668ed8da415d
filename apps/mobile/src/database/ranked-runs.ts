import type { TestId } from '@benchmark/engine';
import { sql } from 'kysely';
import { toRunSummary } from './runs';
import type { Database } from './schema';
import type { RunSummary } from './stored-run';

export type TrendPoint = Pick<RunSummary, 'score' | 'startedAt'>;

/** True for a run that counts towards the personal best, whether or not it has synced. */
export function isRankedRun(run: Pick<RunSummary, 'mode' | 'isRepeatBoard' | 'status'>): boolean {
  return (run.mode === 'free' || run.mode === 'daily') && !run.isRepeatBoard && run.status !== 'rejected';
}

/** Of equal scores, the earlier run is the best. With `beforeRunId`, only runs stored before that run count. */
export async function findBestRun(database: Database, test: TestId, beforeRunId?: string): Promise<RunSummary | null> {
  let query = database.selectFrom('runs').selectAll().where('test', '=', test).where('isRanked', '=', 1);
  if (beforeRunId !== undefined) {
    const sequenceLimit = database.selectFrom('runs').select('sequence').where('id', '=', beforeRunId);
    // The unary plus excludes `sequence` from index selection, so that SQLite reads in score order and stops early.
    query = query.where(sql<number>`+sequence`, '<', sequenceLimit);
  }
  const row = await query.orderBy('sortScore').orderBy('sequence').limit(1).executeTakeFirst();
  return row === undefined ? null : toRunSummary(row);
}

/** The last `limit` ranked runs, oldest first. */
export async function listRankedScores(database: Database, test: TestId, limit: number): Promise<TrendPoint[]> {
  const points = await database
    .selectFrom('runs')
    .select(['score', 'startedAt'])
    .where('test', '=', test)
    .where('isRanked', '=', 1)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  return points.reverse();
}
