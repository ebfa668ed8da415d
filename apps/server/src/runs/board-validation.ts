import { FREE_SEED_PATTERN, type RejectReason, type SubmitRunRequest } from '@benchmark/contracts';
import { getDailyChallenge } from '@benchmark/engine';
import type { StoredChallenge } from '../database/challenges';

/** How far a phone's clock may be ahead of the server's when a daily challenge starts. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export interface Submission {
  request: SubmitRunRequest;
  identityId: string;
  /** Undefined if `request` names no challenge, or one that does not exist. */
  challenge: StoredChallenge | undefined;
  /** `request.startedAt`, limited to the time of receipt. */
  startedAt: Date;
  receivedAt: Date;
}

function isSameBoard(request: SubmitRunRequest, board: Pick<SubmitRunRequest, 'test' | 'seed'>): boolean {
  return request.test === board.test && request.seed === board.seed;
}

function findDailyViolation({ request, receivedAt }: Submission, dailyDate: string): RejectReason | null {
  const dateStart = new Date(dailyDate);
  const isPlayableDate = dateStart.getTime() >= 0 && dateStart.getTime() <= receivedAt.getTime() + MAX_CLOCK_SKEW_MS;
  if (!isPlayableDate || getDailyChallenge(new Date(request.startedAt)).date !== dailyDate) {
    return 'invalid daily date';
  }
  return isSameBoard(request, getDailyChallenge(dateStart)) ? null : 'board mismatch';
}

function findChallengeViolation({ request, identityId, challenge, startedAt }: Submission): RejectReason | null {
  if (challenge === undefined) {
    return null;
  }
  if (!isSameBoard(request, challenge)) {
    return 'board mismatch';
  }
  if (challenge.creatorId === identityId || request.isRepeatBoard) {
    return 'practice run';
  }
  return startedAt > challenge.expiresAt ? 'challenge expired' : null;
}

/** Checks `seed` and `test` against `mode`, `dailyDate` and `challengeId`. Returns null if they agree. */
export function findBoardViolation(submission: Submission): RejectReason | null {
  const { mode, seed, dailyDate, challengeId } = submission.request;
  switch (mode) {
    case 'free':
      return dailyDate === null && challengeId === null && FREE_SEED_PATTERN.test(seed) ? null : 'board mismatch';
    case 'daily':
      return dailyDate !== null && challengeId === null ? findDailyViolation(submission, dailyDate) : 'board mismatch';
    case 'challenge':
      return dailyDate === null && challengeId !== null ? findChallengeViolation(submission) : 'board mismatch';
    case 'practice':
      return 'practice run';
  }
}
