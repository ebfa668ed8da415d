import { median } from 'simple-statistics';
import { createArray, getElement } from '../arrays';
import { MAX_RUN_DURATION_MS, MIN_REACTION_TIME_MS } from '../limits';
import { sampleDistinctIntegers } from '../random';
import { createBaseTrial, type BaseTrial, type TestRules } from './test-rules';

export const REACTION_TRIAL_COUNT = 5;
/** With unlimited restarts, guessing the onset would score better than reacting to it. */
export const MAX_RESTART_COUNT = 5;

const MIN_DELAY_MS = 1500;
const MAX_DELAY_MS = 4000;
const RESPONSE_WINDOW_MS = 2000;
const FEEDBACK_DURATION_MS = 1000;
export const GREEN_STEP_INDEX = 1;
const DELAYS_PER_TRIAL = MAX_RESTART_COUNT + 1;

export interface ReactionTrial extends BaseTrial {
  kind: 'reaction';
  /** The number of valid trials before this one. */
  trialIndex: number;
  retryIndex: number;
  result: 'valid' | 'falseStart' | 'timeout' | null;
  /** Null unless `result` is 'valid'. */
  reactionTimeMs: number | null;
}

function getNextIndices(previousTrial: ReactionTrial | null): Pick<ReactionTrial, 'trialIndex' | 'retryIndex'> {
  if (previousTrial === null) {
    return { trialIndex: 0, retryIndex: 0 };
  }
  const { trialIndex, retryIndex, result } = previousTrial;
  return result === 'valid'
    ? { trialIndex: trialIndex + 1, retryIndex: 0 }
    : { trialIndex, retryIndex: retryIndex + 1 };
}

export function getValidReactionTimesMs(trials: readonly ReactionTrial[]): number[] {
  return trials.flatMap((trial) => trial.reactionTimeMs ?? []);
}

/** `delaysMs` holds six distinct red-to-green delays for each trial, one for each possible attempt. */
export const reactionRules: TestRules<ReactionTrial> = {
  scoreScale: { unit: 'ms', higherIsBetter: false, decimalCount: 0 },
  timeLimitMs: MAX_RUN_DURATION_MS,

  createBoard(random) {
    const delaysByTrial = createArray(REACTION_TRIAL_COUNT, () =>
      sampleDistinctIntegers(random, DELAYS_PER_TRIAL, MIN_DELAY_MS, MAX_DELAY_MS),
    );
    return { positions: [], delaysMs: delaysByTrial.flat(), order: [] };
  },

  createTrial(board, previousTrial) {
    const { trialIndex, retryIndex } = getNextIndices(previousTrial);
    const baseTrial = createBaseTrial([
      { layer: 'red', delayMs: FEEDBACK_DURATION_MS },
      { layer: 'green', delayMs: getElement(board.delaysMs, trialIndex * DELAYS_PER_TRIAL + retryIndex) },
      { layer: null, delayMs: RESPONSE_WINDOW_MS },
    ]);
    return { ...baseTrial, kind: 'reaction', trialIndex, retryIndex, result: null, reactionTimeMs: null };
  },

  applyTap(trial, tap) {
    const onsetMs = trial.stepTimesMs[GREEN_STEP_INDEX];
    if (onsetMs === undefined || tap.t - onsetMs < MIN_REACTION_TIME_MS) {
      return { ...trial, endedAtMs: tap.t, result: 'falseStart' };
    }
    // The frame that ends green can come slightly after the response window.
    if (tap.t - onsetMs > RESPONSE_WINDOW_MS) {
      return { ...trial, endedAtMs: tap.t, result: 'timeout' };
    }
    return { ...trial, endedAtMs: tap.t, result: 'valid', reactionTimeMs: tap.t - onsetMs };
  },

  applyTimeout(trial, timeMs) {
    return { ...trial, endedAtMs: timeMs, result: 'timeout' };
  },

  getOutcome(completedTrials) {
    const reactionTimesMs = getValidReactionTimesMs(completedTrials);
    if (completedTrials.length - reactionTimesMs.length > MAX_RESTART_COUNT) {
      return { status: 'noScore', reason: 'tooManyRestarts' };
    }
    return reactionTimesMs.length === REACTION_TRIAL_COUNT
      ? { status: 'scored', score: median(reactionTimesMs) }
      : null;
  },
};
