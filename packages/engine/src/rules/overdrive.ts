import { createArray, getElement, getLastElement } from '../arrays';
import {
  applyGridTap,
  createFlashSteps,
  createGridTrial,
  getNextLevel,
  sampleCells,
  type GridTrial,
} from './grid-recall';
import type { TestRules } from './test-rules';
import { getVisualLayout } from './visual';

export const OVERDRIVE_LEVEL_COUNT = 10;
const LEVEL_GAP_MS = 500;
const TIME_LIMIT_MS = 10 * 60_000;

/** `positions` holds one pattern for each level; a retry flashes the same pattern. */
export const overdriveRules: TestRules<GridTrial> = {
  scoreScale: { unit: 'ms', higherIsBetter: false, decimalCount: 0 },
  timeLimitMs: TIME_LIMIT_MS,

  createBoard(random) {
    const positions = createArray(OVERDRIVE_LEVEL_COUNT, (levelIndex) => {
      const { gridSize, targetCount } = getVisualLayout(levelIndex);
      return sampleCells(random, targetCount, gridSize);
    });
    return { positions, delaysMs: [], order: [] };
  },

  createTrial(board, previousTrial) {
    const level = getNextLevel(previousTrial);
    const { gridSize } = getVisualLayout(level.levelIndex);
    const targetCells = getElement(board.positions, level.levelIndex);
    return createGridTrial(
      level,
      { gridSize, targetCells, distractorCells: [], cueColor: null },
      createFlashSteps(LEVEL_GAP_MS),
    );
  },

  applyTap: applyGridTap,

  getOutcome(completedTrials) {
    const { levelIndex, result, endedAtMs } = getLastElement(completedTrials);
    if (endedAtMs === null || result !== 'cleared' || levelIndex < OVERDRIVE_LEVEL_COUNT - 1) {
      return null;
    }
    const firstOnsetMs = getElement(getElement(completedTrials, 0).stepTimesMs, 0);
    return { status: 'scored', score: endedAtMs - firstOnsetMs };
  },
};
