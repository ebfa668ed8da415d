import type { SubmitRunRequest, SubmitRunResponse } from '@benchmark/contracts';
import { replayRun } from '@benchmark/engine';
import { findChallenge } from '../database/challenges';
import type { Database } from '../database/connection';
import { storeRun, type NewRun } from '../database/runs';
import { ApiError, createUnauthorizedError } from '../http/api-error';
import { findBoardViolation, type Submission } from './board-validation';

type Verdict = Pick<NewRun, 'score' | 'rejectReason' | 'dailyDate' | 'challengeId'>;

/** A wrong device clock can give any `startedAt`. The result is from 1970 to `receivedAt`. */
function clampStartTime(startedAt: string, receivedAt: Date): Date {
  return new Date(Math.max(0, Math.min(Date.parse(startedAt), receivedAt.getTime())));
}

function verifyRun(submission: Submission): Verdict {
  const { request, challenge } = submission;
  const boardViolation = findBoardViolation(submission);
  const result = boardViolation === null ? replayRun(request) : { rejectReason: boardViolation };
  return 'rejectReason' in result
    ? { score: null, rejectReason: result.rejectReason, dailyDate: null, challengeId: null }
    : { score: result.score, rejectReason: null, dailyDate: request.dailyDate, challengeId: challenge?.id ?? null };
}

/** Verifies and stores a run. A resubmission of `request.id` returns the stored result. */
export async function submitRun(
  database: Database,
  identityId: string,
  request: SubmitRunRequest,
  receivedAt: Date,
): Promise<SubmitRunResponse> {
  const challenge = request.challengeId === null ? undefined : await findChallenge(database, request.challengeId);
  const startedAt = clampStartTime(request.startedAt, receivedAt);
  const verdict = verifyRun({ request, identityId, challenge, startedAt, receivedAt });
  const run = { ...request, ...verdict, identityId, startedAt, receivedAt };
  const { outcome, score, rejectReason } = await storeRun(database, run);
  switch (outcome) {
    case 'identityDeleted':
      throw createUnauthorizedError();
    case 'runDeleted':
      throw new ApiError('run_deleted', `The run with id ${request.id} was deleted`);
    case 'runIdConflict':
      throw new ApiError('run_id_conflict', `id ${request.id} belongs to a run of another identity`);
    default:
      return { status: outcome, score, rejectReason };
  }
}
