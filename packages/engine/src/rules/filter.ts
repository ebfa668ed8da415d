import { createArray, getElement } from '../arrays';
import { MAX_RUN_DURATION_MS, MIN_REACTION_TIME_MS } from '../limits';
import { sampleDistinctIntegers, sampleInteger, type RandomSource } from '../random';
import { getFilterOutcome } from './filter-score';
import { FILTER_RESPONSE_WINDOW_MS, FILTER_TRIAL_COUNT, type FilterTrial, type Side } from './filter-trial';
import { createBaseTrial, type StimulusStep, type TestRules } from './test-rules';

const STOP_TRIAL_COUNT = 20;
const FIRST_STOP_TRIAL_INDEX = 2;
const MIN_INTER_TRIAL_INTERVAL_MS = 700;
const MAX_INTER_TRIAL_INTERVAL_MS = 1100;
const INITIAL_STOP_SIGNAL_DELAY_MS = 250;
const MIN_STOP_SIGNAL_DELAY_MS = 50;
const MAX_STOP_SIGNAL_DELAY_MS = 900;
const STAIRCASE_STEP_MS = 50;
const SIDES: Side[] = ['left', 'right'];

function sampleHalf(random: RandomSource, values: number[]): number[] {
  return sampleDistinctIntegers(random, values.length / 2, 0, values.length - 1).map((index) =>
    getElement(values, index),
  );
}

function getNextStopSignalDelayMs(previousTrial: FilterTrial | null): number {
  if (previousTrial === null) {
    return INITIAL_STOP_SIGNAL_DELAY_MS;
  }
  const { result, stopSignalDelayMs } = previousTrial;
  if (result === 'stopped') {
    return Math.min(stopSignalDelayMs + STAIRCASE_STEP_MS, MAX_STOP_SIGNAL_DELAY_MS);
  }
  if (result === 'failedStop') {
    return Math.max(stopSignalDelayMs - STAIRCASE_STEP_MS, MIN_STOP_SIGNAL_DELAY_MS);
  }
  return stopSignalDelayMs;
}

function createStepsAfterArrow(isStopTrial: boolean, stopSignalDelayMs: number): StimulusStep[] {
  if (!isStopTrial) {
    return [{ layer: null, delayMs: FILTER_RESPONSE_WINDOW_MS }];
  }
  return [
    { layer: 'stopSignal', delayMs: stopSignalDelayMs },
    { layer: null, delayMs: FILTER_RESPONSE_WINDOW_MS - stopSignalDelayMs },
  ];
}

function classifyResponse(trial: FilterTrial, side: Side, responseTimeMs: number): FilterTrial['result'] {
  if (trial.isStopTrial) {
    return 'failedStop';
  }
  if (responseTimeMs < MIN_REACTION_TIME_MS || responseTimeMs > FILTER_RESPONSE_WINDOW_MS) {
    return 'omission';
  }
  return side === trial.side ? 'correct' : 'wrongSide';
}

export function getTappedSide(x: number): Side {
  return x < 0.5 ? 'left' : 'right';
}

/**
 * `positions` holds each trial's `[sideIndex]` (0 is left), balanced within the go trials and within the stop trials.
 * `delaysMs` holds the interval before each trial, and `order` the indices of the stop trials.
 */
export const filterRules: TestRules<FilterTrial> = {
  scoreScale: { unit: 'ms', higherIsBetter: false, decimalCount: 0 },
  timeLimitMs: MAX_RUN_DURATION_MS,

  createBoard(random) {
    const trialIndices = createArray(FILTER_TRIAL_COUNT, (index) => index);
    const stopIndices = sampleDistinctIntegers(
      random,
      STOP_TRIAL_COUNT,
      FIRST_STOP_TRIAL_INDEX,
      FILTER_TRIAL_COUNT - 1,
    );
    const goIndices = trialIndices.filter((index) => !stopIndices.includes(index));
    const rightSideIndices = [...sampleHalf(random, stopIndices), ...sampleHalf(random, goIndices)];
    return {
      positions: trialIndices.map((index) => [rightSideIndices.includes(index) ? 1 : 0]),
      delaysMs: trialIndices.map(() => sampleInteger(random, MIN_INTER_TRIAL_INTERVAL_MS, MAX_INTER_TRIAL_INTERVAL_MS)),
      order: stopIndices.sort((first, second) => first - second),
    };
  },

  createTrial(board, previousTrial) {
    const trialIndex = previousTrial === null ? 0 : previousTrial.trialIndex + 1;
    const side = getElement(SIDES, getElement(getElement(board.positions, trialIndex), 0));
    const isStopTrial = board.order.includes(trialIndex);
    const stopSignalDelayMs = getNextStopSignalDelayMs(previousTrial);
    const baseTrial = createBaseTrial([
      { layer: 'arrow', delayMs: getElement(board.delaysMs, trialIndex) },
      ...createStepsAfterArrow(isStopTrial, stopSignalDelayMs),
    ]);
    return {
      ...baseTrial,
      kind: 'filter',
      trialIndex,
      side,
      isStopTrial,
      stopSignalDelayMs,
      result: null,
      responseTimeMs: null,
    };
  },

  applyTap(trial, tap) {
    const responseTimeMs = tap.t - getElement(trial.stepTimesMs, 0);
    return {
      ...trial,
      endedAtMs: tap.t,
      responseTimeMs,
      result: classifyResponse(trial, getTappedSide(tap.x), responseTimeMs),
    };
  },

  applyTimeout(trial, timeMs) {
    return { ...trial, endedAtMs: timeMs, result: trial.isStopTrial ? 'stopped' : 'omission' };
  },

  getOutcome: getFilterOutcome,
};
