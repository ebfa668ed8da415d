import type { Point } from '../coordinates';
import { sampleDistinctIntegers, type RandomSource } from '../random';
import type { InputEvent } from '../types';
import { createBaseTrial, hasPresentedAllSteps, type BaseTrial, type StimulusStep } from './test-rules';

export const MIN_GRID_SIZE = 3;
export const MAX_GRID_SIZE = 8;
const FLASH_DURATION_MS = 1000;

export type CueColor = 'blue' | 'orange';

export interface GridLevel {
  levelIndex: number;
  /** The number of failed attempts at this level before this trial. */
  retryIndex: number;
  /** The number of failed attempts in the run before this trial. */
  failureCount: number;
}

interface GridPattern {
  gridSize: number;
  targetCells: readonly number[];
  /** Empty outside Scan. */
  distractorCells: readonly number[];
  /** The colour of the targets; null outside Scan. */
  cueColor: CueColor | null;
}

export interface GridTrial extends BaseTrial, GridLevel, GridPattern {
  kind: 'grid';
  selectedCells: readonly number[];
  /** Null unless `result` is 'failed'. */
  wrongCell: number | null;
  result: 'cleared' | 'failed' | null;
}

/** Cells divide the board evenly, so a point in the gap between two belongs to the nearer one. */
export function getCellIndex(x: number, y: number, gridSize: number): number {
  const column = Math.min(Math.floor(x * gridSize), gridSize - 1);
  const row = Math.min(Math.floor(y * gridSize), gridSize - 1);
  return row * gridSize + column;
}

export function getCellCenter(cell: number, gridSize: number): Point {
  return { x: ((cell % gridSize) + 0.5) / gridSize, y: (Math.floor(cell / gridSize) + 0.5) / gridSize };
}

export function sampleCells(random: RandomSource, cellCount: number, gridSize: number): number[] {
  return sampleDistinctIntegers(random, cellCount, 0, gridSize * gridSize - 1);
}

export function getNextLevel(previousTrial: GridTrial | null): GridLevel {
  if (previousTrial === null) {
    return { levelIndex: 0, retryIndex: 0, failureCount: 0 };
  }
  const { levelIndex, retryIndex, failureCount, result } = previousTrial;
  return result === 'cleared'
    ? { levelIndex: levelIndex + 1, retryIndex: 0, failureCount }
    : { levelIndex, retryIndex: retryIndex + 1, failureCount: failureCount + 1 };
}

export function createFlashSteps(delayMs: number): StimulusStep[] {
  return [
    { layer: 'flash', delayMs },
    { layer: null, delayMs: FLASH_DURATION_MS },
  ];
}

export function createGridTrial(level: GridLevel, pattern: GridPattern, steps: StimulusStep[]): GridTrial {
  return {
    ...createBaseTrial(steps),
    ...level,
    ...pattern,
    kind: 'grid',
    selectedCells: [],
    wrongCell: null,
    result: null,
  };
}

export function applyGridTap(trial: GridTrial, tap: InputEvent): GridTrial {
  const cell = getCellIndex(tap.x, tap.y, trial.gridSize);
  if (!hasPresentedAllSteps(trial) || trial.selectedCells.includes(cell)) {
    return trial;
  }
  if (!trial.targetCells.includes(cell)) {
    return { ...trial, endedAtMs: tap.t, result: 'failed', wrongCell: cell };
  }
  const selectedCells = [...trial.selectedCells, cell];
  return selectedCells.length === trial.targetCells.length
    ? { ...trial, selectedCells, endedAtMs: tap.t, result: 'cleared' }
    : { ...trial, selectedCells };
}
