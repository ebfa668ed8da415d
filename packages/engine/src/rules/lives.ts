import { getLastElement } from '../arrays';
import type { RandomSource } from '../random';
import type { RunOutcome } from '../types';
import { sampleCells, type GridLevel, type GridTrial } from './grid-recall';

/** Visual Memory and Scan allow three wrong taps, so a level has at most three attempts. */
export const LIFE_COUNT = 3;
export const LEVEL_GAP_MS = 1000;

interface LevelLayout {
  gridSize: number;
  targetCount: number;
  distractorCount: number;
}

/** Returns one pattern for each attempt at a level, targets first. No two have the same targets. */
export function sampleLevelPatterns(random: RandomSource, layout: LevelLayout): number[][] {
  const patterns: number[][] = [];
  while (patterns.length < LIFE_COUNT) {
    const cells = sampleCells(random, layout.targetCount + layout.distractorCount, layout.gridSize);
    const targetCells = cells.slice(0, layout.targetCount);
    const isDuplicate = patterns.some((pattern) =>
      pattern.slice(0, layout.targetCount).every((cell) => targetCells.includes(cell)),
    );
    if (!isDuplicate) {
      patterns.push(cells);
    }
  }
  return patterns;
}

export function getPatternIndex(level: GridLevel): number {
  return level.levelIndex * LIFE_COUNT + level.retryIndex;
}

export function getRemainingLifeCount(trial: GridTrial): number {
  return LIFE_COUNT - trial.failureCount - (trial.result === 'failed' ? 1 : 0);
}

/** The score is the highest target count recalled in full, or 0 if no level was cleared. */
export function getRecallOutcome(completedTrials: readonly GridTrial[], levelCount: number): RunOutcome | null {
  const lastTrial = getLastElement(completedTrials);
  const hasClearedLastLevel = lastTrial.result === 'cleared' && lastTrial.levelIndex === levelCount - 1;
  if (!hasClearedLastLevel && getRemainingLifeCount(lastTrial) > 0) {
    return null;
  }
  const clearedTrials = completedTrials.filter((trial) => trial.result === 'cleared');
  return { status: 'scored', score: Math.max(0, ...clearedTrials.map((trial) => trial.targetCells.length)) };
}
