import type { RejectReason, SubmitRunResponse } from '@benchmark/contracts';
import { isRankedRun } from './ranked-runs';
import type { Database } from './schema';
import type { RunSummary } from './stored-run';

const EXISTING_DAILY_ENTRY_REASON: RejectReason = 'daily already played';

export async function listQueuedRunIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('syncQueue').select('runId').orderBy('position').execute();
  return rows.map((row) => row.runId);
}

export async function countQueuedRuns(database: Database): Promise<number> {
  const { queuedCount } = await database
    .selectFrom('syncQueue')
    .select(({ fn }) => fn.countAll<number>().as('queuedCount'))
    .executeTakeFirstOrThrow();
  return queuedCount;
}

/**
 * Also moves the run to the end of the queue, so that a run that keeps failing cannot block the others.
 * Returns false if the run has been deleted or has its result.
 */
export function markRunPending(database: Database, runId: string): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const entry = await transaction
      .deleteFrom('syncQueue')
      .where('runId', '=', runId)
      .returning('runId')
      .executeTakeFirst();
    if (entry === undefined) {
      return false;
    }
    await transaction.insertInto('syncQueue').values({ runId }).execute();
    await transaction.updateTable('runs').set({ status: 'pending' }).where('id', '=', runId).execute();
    return true;
  });
}

/** A rejected daily run frees the day's attempt, unless the server already holds an entry for that date. */
export function saveRunResult(
  database: Database,
  run: RunSummary,
  { status, rejectReason }: Pick<SubmitRunResponse, 'status' | 'rejectReason'>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('runs')
      .set({ status, rejectReason, isRanked: Number(isRankedRun({ ...run, status })) })
      .where('id', '=', run.id)
      .execute();
    await transaction.deleteFrom('syncQueue').where('runId', '=', run.id).execute();
    if (run.mode === 'daily' && status === 'rejected' && rejectReason !== EXISTING_DAILY_ENTRY_REASON) {
      await transaction.deleteFrom('attempts').where('firstRunId', '=', run.id).execute();
    }
  });
}
