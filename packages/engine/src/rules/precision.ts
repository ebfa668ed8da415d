import { mean } from 'simple-statistics';
import { createArray, getElement } from '../arrays';
import { COORDINATE_SCALE, type Point } from '../coordinates';
import { MAX_RUN_DURATION_MS } from '../limits';
import { sampleInteger } from '../random';
import { createBaseTrial, hasPresentedAllSteps, type BaseTrial, type TestRules } from './test-rules';

export const PRECISION_TRIAL_COUNT = 10;
const FLASH_DURATION_MS = 500;
const BLANK_DURATION_MS = 500;
const FEEDBACK_DURATION_MS = 1200;
/** The dot's centre lies within 10–90% of the field, in units of 1 / `COORDINATE_SCALE`. */
const MIN_COORDINATE = 1000;
const MAX_COORDINATE = 9000;
const DISTANCE_UNITS_PER_PERCENT = COORDINATE_SCALE / 100;

export interface PrecisionTrial extends BaseTrial {
  kind: 'precision';
  trialIndex: number;
  target: Point;
  /** `errorPercent` is the unrounded distance from `target`, as a percentage of the field's width. */
  response: (Point & { errorPercent: number }) | null;
}

/** In hundredths of a percent. Integer offsets keep floating-point residue from crossing a rounding boundary. */
function getDistance(point: Point, target: Point): number {
  const offsetX = Math.round((point.x - target.x) * COORDINATE_SCALE);
  const offsetY = Math.round((point.y - target.y) * COORDINATE_SCALE);
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** `positions` holds the `[x, y]` of each trial's dot, in ten-thousandths of the field's width. */
export const precisionRules: TestRules<PrecisionTrial> = {
  scoreScale: { unit: '%', higherIsBetter: false, decimalCount: 2 },
  timeLimitMs: MAX_RUN_DURATION_MS,

  createBoard(random) {
    const positions = createArray(PRECISION_TRIAL_COUNT, () => [
      sampleInteger(random, MIN_COORDINATE, MAX_COORDINATE),
      sampleInteger(random, MIN_COORDINATE, MAX_COORDINATE),
    ]);
    return { positions, delaysMs: [], order: [] };
  },

  createTrial(board, previousTrial) {
    const trialIndex = previousTrial === null ? 0 : previousTrial.trialIndex + 1;
    const position = getElement(board.positions, trialIndex);
    const target = { x: getElement(position, 0) / COORDINATE_SCALE, y: getElement(position, 1) / COORDINATE_SCALE };
    const baseTrial = createBaseTrial([
      { layer: 'dot', delayMs: FEEDBACK_DURATION_MS },
      { layer: null, delayMs: FLASH_DURATION_MS },
      { layer: 'prompt', delayMs: BLANK_DURATION_MS },
    ]);
    return { ...baseTrial, kind: 'precision', trialIndex, target, response: null };
  },

  applyTap(trial, { t, x, y }) {
    if (!hasPresentedAllSteps(trial)) {
      return trial;
    }
    const errorPercent = getDistance({ x, y }, trial.target) / DISTANCE_UNITS_PER_PERCENT;
    return { ...trial, endedAtMs: t, response: { x, y, errorPercent } };
  },

  getOutcome(completedTrials) {
    if (completedTrials.length < PRECISION_TRIAL_COUNT) {
      return null;
    }
    const distances = completedTrials.flatMap(({ response, target }) =>
      response === null ? [] : getDistance(response, target),
    );
    return { status: 'scored', score: Math.round(mean(distances)) / DISTANCE_UNITS_PER_PERCENT };
  },
};
