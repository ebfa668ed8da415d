import { getElement, getLastElement } from './arrays';
import type { GridTrial } from './rules/grid-recall';

interface LevelSummary {
  targetCount: number;
  failureCount: number;
  isCleared: boolean;
  /** From the end of the previous level, so that the durations of an Overdrive run sum to its score. */
  durationMs: number;
}

/** One summary for each level that `completedTrials` reached, in order. */
export function summarizeLevels(completedTrials: readonly GridTrial[]): LevelSummary[] {
  const firstOnsetMs = getElement(getElement(completedTrials, 0).stepTimesMs, 0);
  const lastAttempts = completedTrials.filter(
    (trial) => trial.result === 'cleared' || trial === getLastElement(completedTrials),
  );
  return lastAttempts.map((trial, levelIndex) => ({
    targetCount: trial.targetCells.length,
    failureCount: trial.retryIndex + (trial.result === 'failed' ? 1 : 0),
    isCleared: trial.result === 'cleared',
    durationMs: (trial.endedAtMs ?? firstOnsetMs) - (lastAttempts[levelIndex - 1]?.endedAtMs ?? firstOnsetMs),
  }));
}
