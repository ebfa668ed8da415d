import { chunk, mean, median } from 'simple-statistics';
import type { NoScoreReason, RunOutcome } from '../types';
import { FILTER_RESPONSE_WINDOW_MS, FILTER_TRIAL_COUNT, type FilterTrial } from './filter-trial';

const MAX_OMISSION_COUNT = 12;
const MAX_WRONG_SIDE_COUNT = 15;
const MIN_FAILED_STOP_COUNT = 3;
const MAX_FAILED_STOP_COUNT = 15;
const GO_TRIALS_PER_BLOCK = 10;
const MAX_BLOCK_MEDIAN_RATIO = 1.5;
const MIN_SCORE_MS = 70;

interface FilterSummary {
  medianGoTimeMs: number;
  meanStopSignalDelayMs: number;
  /** The share of stop trials without a tap, from 0 to 1. */
  stopRate: number;
}

function countResults(trials: readonly FilterTrial[], result: FilterTrial['result']): number {
  return trials.filter((trial) => trial.result === result).length;
}

/** An omission counts as the full response window; a wrong side keeps its response time. */
function getGoTimesMs(trials: readonly FilterTrial[]): number[] {
  return trials
    .filter((trial) => !trial.isStopTrial)
    .map(({ result, responseTimeMs }) =>
      result === 'omission' || responseTimeMs === null ? FILTER_RESPONSE_WINDOW_MS : responseTimeMs,
    );
}

/** `trials` must contain at least one go trial and one stop trial. */
export function summarizeFilterTrials(trials: readonly FilterTrial[]): FilterSummary {
  const stopTrials = trials.filter((trial) => trial.isStopTrial);
  return {
    medianGoTimeMs: median(getGoTimesMs(trials)),
    meanStopSignalDelayMs: mean(stopTrials.map((trial) => trial.stopSignalDelayMs)),
    stopRate: countResults(stopTrials, 'stopped') / stopTrials.length,
  };
}

/** These counts only grow, so the run ends as soon as one exceeds its limit. */
function findExceededLimit(trials: readonly FilterTrial[]): NoScoreReason | null {
  if (countResults(trials, 'omission') > MAX_OMISSION_COUNT) {
    return 'tooManyOmissions';
  }
  if (countResults(trials, 'wrongSide') > MAX_WRONG_SIDE_COUNT) {
    return 'tooManyWrongSides';
  }
  return countResults(trials, 'failedStop') > MAX_FAILED_STOP_COUNT ? 'tooManyFailedStops' : null;
}

export function getFilterOutcome(trials: readonly FilterTrial[]): RunOutcome | null {
  const exceededLimit = findExceededLimit(trials);
  if (exceededLimit !== null) {
    return { status: 'noScore', reason: exceededLimit };
  }
  if (trials.length < FILTER_TRIAL_COUNT) {
    return null;
  }
  if (countResults(trials, 'failedStop') < MIN_FAILED_STOP_COUNT) {
    return { status: 'noScore', reason: 'tooFewFailedStops' };
  }
  const { medianGoTimeMs, meanStopSignalDelayMs } = summarizeFilterTrials(trials);
  const blocks = chunk(getGoTimesMs(trials), GO_TRIALS_PER_BLOCK);
  if (blocks.some((block) => median(block) > MAX_BLOCK_MEDIAN_RATIO * medianGoTimeMs)) {
    return { status: 'noScore', reason: 'inconsistentGoTimes' };
  }
  const score = Math.round(medianGoTimeMs - meanStopSignalDelayMs);
  return score < MIN_SCORE_MS ? { status: 'noScore', reason: 'implausibleScore' } : { status: 'scored', score };
}
