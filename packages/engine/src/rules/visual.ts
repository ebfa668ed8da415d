import { createArray, getElement } from '../arrays';
import { MAX_RUN_DURATION_MS } from '../limits';
import {
  applyGridTap,
  createFlashSteps,
  createGridTrial,
  getNextLevel,
  MAX_GRID_SIZE,
  MIN_GRID_SIZE,
  type GridTrial,
} from './grid-recall';
import { getPatternIndex, getRecallOutcome, LEVEL_GAP_MS, sampleLevelPatterns } from './lives';
import type { TestRules } from './test-rules';

/** The last level flashes 32 cells, half of an 8×8 grid; a fuller grid would be easier. */
const LEVEL_COUNT = 30;
const FIRST_TARGET_COUNT = 3;
const LEVELS_PER_GRID_SIZE = 4;

export function getVisualLayout(levelIndex: number): { gridSize: number; targetCount: number } {
  return {
    gridSize: Math.min(MIN_GRID_SIZE + Math.floor(levelIndex / LEVELS_PER_GRID_SIZE), MAX_GRID_SIZE),
    targetCount: FIRST_TARGET_COUNT + levelIndex,
  };
}

/** `positions` holds three patterns for each level, one for each possible attempt. */
export const visualRules: TestRules<GridTrial> = {
  scoreScale: { unit: 'cells', higherIsBetter: true, decimalCount: 0 },
  timeLimitMs: MAX_RUN_DURATION_MS,

  createBoard(random) {
    const patternsByLevel = createArray(LEVEL_COUNT, (levelIndex) =>
      sampleLevelPatterns(random, { ...getVisualLayout(levelIndex), distractorCount: 0 }),
    );
    return { positions: patternsByLevel.flat(), delaysMs: [], order: [] };
  },

  createTrial(board, previousTrial) {
    const level = getNextLevel(previousTrial);
    const { gridSize } = getVisualLayout(level.levelIndex);
    const targetCells = getElement(board.positions, getPatternIndex(level));
    return createGridTrial(
      level,
      { gridSize, targetCells, distractorCells: [], cueColor: null },
      createFlashSteps(LEVEL_GAP_MS),
    );
  },

  applyTap: applyGridTap,
  getOutcome: (completedTrials) => getRecallOutcome(completedTrials, LEVEL_COUNT),
};
