import { createArray, getElement } from '../arrays';
import { MAX_RUN_DURATION_MS } from '../limits';
import { sampleInteger } from '../random';
import {
  applyGridTap,
  createFlashSteps,
  createGridTrial,
  getNextLevel,
  MIN_GRID_SIZE,
  type CueColor,
  type GridTrial,
} from './grid-recall';
import { getPatternIndex, getRecallOutcome, LEVEL_GAP_MS, sampleLevelPatterns } from './lives';
import type { TestRules } from './test-rules';

/** The last level has 21 targets and 21 distractors, two thirds of an 8×8 grid. */
const LEVEL_COUNT = 20;
const FIRST_TARGET_COUNT = 2;
const CUE_DURATION_MS = 1000;
const BLANK_DURATION_MS = 500;
const CUE_COLORS: CueColor[] = ['blue', 'orange'];

/** The smallest grid that `targetCount` targets and as many distractors fill to at most two thirds. */
function getGridSize(targetCount: number): number {
  return Math.max(MIN_GRID_SIZE, Math.ceil(Math.sqrt(3 * targetCount)));
}

/**
 * `positions` holds three patterns for each level, each with its targets before its distractors.
 * `order` holds the cue colour index of each pattern.
 */
export const scanRules: TestRules<GridTrial> = {
  scoreScale: { unit: 'targets', higherIsBetter: true, decimalCount: 0 },
  timeLimitMs: MAX_RUN_DURATION_MS,

  createBoard(random) {
    const positions = createArray(LEVEL_COUNT, (levelIndex) => {
      const targetCount = FIRST_TARGET_COUNT + levelIndex;
      return sampleLevelPatterns(random, {
        gridSize: getGridSize(targetCount),
        targetCount,
        distractorCount: targetCount,
      });
    }).flat();
    return { positions, delaysMs: [], order: positions.map(() => sampleInteger(random, 0, CUE_COLORS.length - 1)) };
  },

  createTrial(board, previousTrial) {
    const level = getNextLevel(previousTrial);
    const patternIndex = getPatternIndex(level);
    const cells = getElement(board.positions, patternIndex);
    const targetCount = cells.length / 2;
    const pattern = {
      gridSize: getGridSize(targetCount),
      targetCells: cells.slice(0, targetCount),
      distractorCells: cells.slice(targetCount),
      cueColor: getElement(CUE_COLORS, getElement(board.order, patternIndex)),
    };
    return createGridTrial(level, pattern, [
      { layer: 'cue', delayMs: LEVEL_GAP_MS },
      { layer: null, delayMs: CUE_DURATION_MS },
      ...createFlashSteps(BLANK_DURATION_MS),
    ]);
  },

  applyTap: applyGridTap,
  getOutcome: (completedTrials) => getRecallOutcome(completedTrials, LEVEL_COUNT),
};
