import { inputEventSchema } from '@benchmark/contracts';
import { getScoreScale, type TestId } from '@benchmark/engine';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database, RunsTable, Tables } from './schema';
import type { RunSummary, StoredRun } from './stored-run';

export function toRunSummary(row: Selectable<RunsTable>): RunSummary {
  return {
    id: row.id,
    test: row.test,
    seed: row.seed,
    engineVersion: row.engineVersion,
    mode: row.mode,
    dailyDate: row.dailyDate,
    challengeId: row.challengeId,
    isRepeatBoard: row.isRepeatBoard === 1,
    score: row.score,
    higherIsBetter: getScoreScale(row.test).higherIsBetter,
    startedAt: row.startedAt,
    status: row.status,
    rejectReason: row.rejectReason,
    refreshRateHz: row.refreshRateHz,
    droppedFrameCount: row.droppedFrameCount,
  };
}

type RunRowWithEvents = Selectable<RunsTable> & { eventsJson: string };

function selectRunsWithEvents(database: Database): SelectQueryBuilder<Tables, 'runs' | 'runEvents', RunRowWithEvents> {
  return database.selectFrom('runs').innerJoin('runEvents', 'runId', 'id').selectAll('runs').select('eventsJson');
}

function toStoredRun(row: RunRowWithEvents): StoredRun {
  return { ...toRunSummary(row), events: inputEventSchema.array().parse(JSON.parse(row.eventsJson)) };
}

export async function findRunSummary(database: Database, runId: string): Promise<RunSummary | null> {
  const row = await database.selectFrom('runs').selectAll().where('id', '=', runId).executeTakeFirst();
  return row === undefined ? null : toRunSummary(row);
}

export async function findRun(database: Database, runId: string): Promise<StoredRun | null> {
  const row = await selectRunsWithEvents(database).where('id', '=', runId).executeTakeFirst();
  return row === undefined ? null : toStoredRun(row);
}

export interface RunPage<Run> {
  runs: Run[];
  /** The `cursor` of the next page; null on the last page. */
  nextCursor: number | null;
}

const PAGE_SIZE = 50;

function getNextCursor(rows: { sequence: number }[]): number | null {
  return rows[PAGE_SIZE - 1]?.sequence ?? null;
}

/** Newest first. `cursor` is `Number.MAX_SAFE_INTEGER` for the first page. */
export async function listRunSummaries(database: Database, test: TestId, cursor: number): Promise<RunPage<RunSummary>> {
  const rows = await database
    .selectFrom('runs')
    .selectAll()
    .where('test', '=', test)
    .where('sequence', '<', cursor)
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { runs: rows.map(toRunSummary), nextCursor: getNextCursor(rows) };
}

/** The runs of every test, oldest first. `cursor` is 0 for the first page. */
export async function listRunsWithEvents(database: Database, cursor: number): Promise<RunPage<StoredRun>> {
  const rows = await selectRunsWithEvents(database)
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(PAGE_SIZE)
    .execute();
  return { runs: rows.map(toStoredRun), nextCursor: getNextCursor(rows) };
}

export async function findLatestTest(database: Database): Promise<TestId | null> {
  const row = await database.selectFrom('runs').select('test').orderBy('sequence', 'desc').limit(1).executeTakeFirst();
  return row?.test ?? null;
}

export async function countRuns(database: Database, tests: readonly TestId[]): Promise<number> {
  const { runCount } = await database
    .selectFrom('runCounts')
    .select(({ fn }) => fn<number>('total', ['runCount']).as('runCount'))
    .where('test', 'in', tests)
    .executeTakeFirstOrThrow();
  return runCount;
}

export async function deleteStoredRun(database: Database, runId: string): Promise<void> {
  await database.deleteFrom('runs').where('id', '=', runId).execute();
}

/** Deletes the run only if it was never sent. One statement, so that a submission cannot start in between. */
export async function deleteUnsentRun(database: Database, runId: string): Promise<void> {
  await database.deleteFrom('runs').where('id', '=', runId).where('status', '=', 'local').execute();
}
