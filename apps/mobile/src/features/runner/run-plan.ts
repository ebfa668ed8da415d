import { getDailyChallenge, type TestId } from '@benchmark/engine';
import { findAttempt } from '../../database/attempts';
import { findReceivedChallenge } from '../../database/received-challenges';
import type { Database } from '../../database/schema';
import { isSeenBoard } from '../../database/seen-boards';
import type { CompletedRun } from '../../database/stored-run';
import type { RunRequest } from '../../navigation/routes';
import { TUTORIAL_SEED } from './tutorial';

/** Everything about a run that is fixed at Begin. */
export type RunPlan = Pick<
  CompletedRun,
  'id' | 'test' | 'seed' | 'mode' | 'dailyDate' | 'challengeId' | 'isRepeatBoard' | 'startedAt'
>;

/** The values that the clock and the random source gave at Begin. */
export interface RunStart {
  id: string;
  date: Date;
  freeSeed: string;
}

type BoardPlan = Omit<RunPlan, 'id' | 'startedAt'>;

function planUnsharedBoard(test: TestId, seed: string, mode: RunPlan['mode']): BoardPlan {
  return { test, seed, mode, dailyDate: null, challengeId: null, isRepeatBoard: false };
}

async function planDailyBoard(database: Database, now: Date): Promise<BoardPlan> {
  const { date, test, seed } = getDailyChallenge(now);
  const attempt = await findAttempt(database, date);
  const mode = attempt.status === 'none' ? 'daily' : 'practice';
  return { test, seed, mode, dailyDate: date, challengeId: null, isRepeatBoard: await isSeenBoard(database, seed) };
}

async function planChallengeBoard(
  database: Database,
  { challengeId, ownBoard }: RunRequest & { kind: 'challenge' },
): Promise<BoardPlan> {
  const receivedChallenge = await findReceivedChallenge(database, challengeId);
  const board = ownBoard ?? receivedChallenge;
  if (board === null) {
    throw new RangeError('challengeId must name a received challenge unless ownBoard is given');
  }
  const { test, seed } = board;
  const isRepeatBoard = await isSeenBoard(database, seed);
  const isFirstAttempt = ownBoard === undefined && receivedChallenge?.attempt.status === 'none' && !isRepeatBoard;
  return { test, seed, mode: isFirstAttempt ? 'challenge' : 'practice', dailyDate: null, challengeId, isRepeatBoard };
}

async function planBoard(database: Database, request: RunRequest, start: RunStart): Promise<BoardPlan> {
  switch (request.kind) {
    case 'free':
      return planUnsharedBoard(request.test, start.freeSeed, 'free');
    case 'tutorial':
      return planUnsharedBoard(request.test, TUTORIAL_SEED, 'practice');
    case 'daily':
      return planDailyBoard(database, start.date);
    case 'challenge':
      return planChallengeBoard(database, request);
  }
}

export async function planRun(database: Database, request: RunRequest, start: RunStart): Promise<RunPlan> {
  return { ...(await planBoard(database, request, start)), id: start.id, startedAt: start.date.toISOString() };
}
