import { toRunSummary } from './runs';
import type { Database } from './schema';
import type { RunSummary } from './stored-run';

/** The one run that counts on a daily's or a challenge's board. After `deleted`, later runs are still practice. */
export type Attempt = { status: 'none' } | { status: 'played'; run: RunSummary } | { status: 'deleted' };

/** Reads the attempts of `boardIds` (daily dates or challenge ids), and returns a lookup over them. */
export async function loadAttempts(database: Database, boardIds: string[]): Promise<(boardId: string) => Attempt> {
  const attempts = await database.selectFrom('attempts').selectAll().where('boardId', 'in', boardIds).execute();
  const runRows = await database
    .selectFrom('attempts')
    .innerJoin('runs', 'id', 'firstRunId')
    .selectAll('runs')
    .where('boardId', 'in', boardIds)
    .execute();
  return (boardId) => {
    const attempt = attempts.find((candidate) => candidate.boardId === boardId);
    if (attempt === undefined) {
      return { status: 'none' };
    }
    const runRow = runRows.find((row) => row.id === attempt.firstRunId);
    return runRow === undefined ? { status: 'deleted' } : { status: 'played', run: toRunSummary(runRow) };
  };
}

export async function findAttempt(database: Database, boardId: string): Promise<Attempt> {
  const getAttempt = await loadAttempts(database, [boardId]);
  return getAttempt(boardId);
}
