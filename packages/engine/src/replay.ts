import { evaluateRun } from './run-state';
import { getScoreScale } from './scores';
import type { ScoredRunLog, TestId } from './types';

/** Changes only when boards or scores change. Golden runs pin each supported version. */
export const ENGINE_VERSION = '1.0.0';

type ReplayResult =
  { status: 'verified'; score: number } | { status: 'rejected'; rejectReason: 'not reproducible' | 'outdated version' };

export function isSupportedEngineVersion(engineVersion: string): boolean {
  return engineVersion === ENGINE_VERSION;
}

/** A time may differ by less than 1 ms; any other score must match exactly. */
function isMatchingScore(test: TestId, submittedScore: number, replayedScore: number): boolean {
  return getScoreScale(test).unit === 'ms'
    ? Math.abs(submittedScore - replayedScore) < 1
    : submittedScore === replayedScore;
}

export function replayRun(run: ScoredRunLog): ReplayResult {
  if (!isSupportedEngineVersion(run.engineVersion)) {
    return { status: 'rejected', rejectReason: 'outdated version' };
  }
  const { outcome } = evaluateRun(run);
  if (outcome?.status !== 'scored' || !isMatchingScore(run.test, run.score, outcome.score)) {
    return { status: 'rejected', rejectReason: 'not reproducible' };
  }
  return { status: 'verified', score: outcome.score };
}
