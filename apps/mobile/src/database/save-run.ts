import { submitRunRequestSchema, type RunMode } from '@benchmark/contracts';
import { getScoreScale, replayRun } from '@benchmark/engine';
import { findAttempt } from './attempts';
import { isRankedRun } from './ranked-runs';
import { findRunSummary, toRunSummary } from './runs';
import type { Database } from './schema';
import { insertSeenBoard } from './seen-boards';
import type { CompletedRun, RunSummary } from './stored-run';

/** Applies the server's schema and replay, so that the server never rejects a run that the phone accepted. */
function assertValidRun(run: CompletedRun): void {
  const replayResult = replayRun(submitRunRequestSchema.parse(run));
  if (replayResult.status === 'rejected') {
    throw new RangeError(`run must replay to its score ${run.score}, but is ${replayResult.rejectReason}`);
  }
}

/** The key of `run` in `attempts`; null if its mode has no first attempt. */
function getAttemptBoardId({ mode, dailyDate, challengeId }: CompletedRun): string | null {
  return { daily: dailyDate, challenge: challengeId, free: null, practice: null }[mode];
}

/** A second attempt is practice, and so is a challenge on a board that the player has seen. */
async function resolveMode(database: Database, run: CompletedRun): Promise<RunMode> {
  const boardId = getAttemptBoardId(run);
  const hasAttempt = boardId !== null && (await findAttempt(database, boardId)).status !== 'none';
  return hasAttempt || (run.mode === 'challenge' && run.isRepeatBoard) ? 'practice' : run.mode;
}

async function insertRun(database: Database, run: CompletedRun): Promise<RunSummary> {
  const { events, ...fields } = run;
  const row = await database
    .insertInto('runs')
    .values({
      ...fields,
      isRepeatBoard: Number(run.isRepeatBoard),
      isRanked: Number(isRankedRun({ ...run, status: 'local' })),
      sortScore: getScoreScale(run.test).higherIsBetter ? -run.score : run.score,
      status: 'local',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database
    .insertInto('runEvents')
    .values({ runId: run.id, eventsJson: JSON.stringify(events) })
    .execute();
  await insertSeenBoard(database, run.seed);
  const boardId = getAttemptBoardId(run);
  if (boardId !== null) {
    await database.insertInto('attempts').values({ boardId, firstRunId: run.id }).execute();
  }
  if (run.mode !== 'practice') {
    await database.insertInto('syncQueue').values({ runId: run.id }).execute();
  }
  return toRunSummary(row);
}

/** Stores the run, its events, its first attempt and its queue entry in one transaction. Idempotent in `run.id`. */
export async function saveRun(database: Database, run: CompletedRun): Promise<RunSummary> {
  assertValidRun(run);
  return database.transaction().execute(async (transaction) => {
    const existingRun = await findRunSummary(transaction, run.id);
    return existingRun ?? insertRun(transaction, { ...run, mode: await resolveMode(transaction, run) });
  });
}
