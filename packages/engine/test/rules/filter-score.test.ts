import { expect, test } from 'vitest';
import { createArray, createRunState, summarizeFilterTrials, type FilterTrial } from '../../src';
import { createRandomSource } from '../../src/random';
import { getFilterOutcome } from '../../src/rules/filter-score';
import { playRun } from '../../src/simulation';
import { samplePlausiblePlayer } from '../../src/simulation/plausible-players';
import { SEED } from '../helpers';

const { currentTrial: BASE_TRIAL } = createRunState('filter', SEED);

function createGoTrials(count: number, responseTimeMs: number | null, result: FilterTrial['result'] = 'correct') {
  return createArray<FilterTrial>(count, () => ({ ...BASE_TRIAL, responseTimeMs, result }));
}

/** Twenty stop trials. */
function createStopTrials(failedCount: number, stopSignalDelayMs = 250) {
  return createArray<FilterTrial>(20, (index) => ({
    ...BASE_TRIAL,
    isStopTrial: true,
    stopSignalDelayMs,
    result: index < failedCount ? 'failedStop' : 'stopped',
  }));
}

/** Sixty go trials at 500 ms, of which `count`, spread evenly across the blocks, have `result`. */
function spreadGoResults(count: number, result: FilterTrial['result']) {
  return createGoTrials(60, 500).map((trial, index) =>
    index % 3 === 0 && index / 3 < count ? { ...trial, result } : trial,
  );
}

function getScoreOrReason(goTrials: FilterTrial[], stopTrials = createStopTrials(10)) {
  const outcome = getFilterOutcome([...goTrials, ...stopTrials]);
  return outcome?.status === 'noScore' ? outcome.reason : outcome?.status === 'scored' && outcome.score;
}

test.each([
  ['no tap', null],
  ['a tap under 100 ms', 40],
])('an omission with %s enters the median as 1,250 ms', (_description, responseTimeMs) => {
  const trials = [...createGoTrials(1, 450), ...createGoTrials(1, responseTimeMs, 'omission'), ...createStopTrials(10)];

  expect(summarizeFilterTrials(trials).medianGoTimeMs).toBe(850);
});

test('a wrong side keeps its response time in the median', () => {
  const trials = [...createGoTrials(1, 450), ...createGoTrials(1, 350, 'wrongSide'), ...createStopTrials(10)];

  expect(summarizeFilterTrials(trials).medianGoTimeMs).toBe(400);
});

test('the stop rate is the share of stop trials without a tap', () => {
  expect(summarizeFilterTrials([...createGoTrials(1, 450), ...createStopTrials(5)]).stopRate).toBe(0.75);
});

test('the score is rounded once', () => {
  const goTrials = createGoTrials(60, 500);
  const stopTrials = [...createStopTrials(10, 250).slice(1), ...createStopTrials(10, 300).slice(0, 1)];

  // 500 − 252.5. With the mean SSD rounded first, it would be 247.
  expect(getScoreOrReason(goTrials, stopTrials)).toBe(248);
});

test.each([
  [12, 'omission', 250],
  [13, 'omission', 'tooManyOmissions'],
  [15, 'wrongSide', 250],
  [16, 'wrongSide', 'tooManyWrongSides'],
] as const)('%i go trials with the result %s give %s', (count, result, expected) => {
  expect(getScoreOrReason(spreadGoResults(count, result))).toBe(expected);
});

test.each([
  [2, 'tooFewFailedStops'],
  [3, 250],
  [15, 250],
  [16, 'tooManyFailedStops'],
])('%i failed stops give %s', (failedCount, expected) => {
  expect(getScoreOrReason(createGoTrials(60, 500), createStopTrials(failedCount))).toBe(expected);
});

test.each([
  [750, 250],
  [751, 'inconsistentGoTimes'],
])('a block with a median of %i ms in a run of 500 ms gives %s', (blockTimeMs, expected) => {
  expect(getScoreOrReason([...createGoTrials(50, 500), ...createGoTrials(10, blockTimeMs)])).toBe(expected);
});

test.each([
  [320, 70],
  [319, 'implausibleScore'],
])('a median go time of %i ms with a mean SSD of 250 ms gives %s', (goTimeMs, expected) => {
  expect(getScoreOrReason(createGoTrials(60, goTimeMs))).toBe(expected);
});

test('the validity rules refuse under 1% of 1,000 honest runs', () => {
  const runs = createArray(1000, (index) => {
    const player = samplePlausiblePlayer('filter', createRandomSource(`player-${index}`));
    return playRun({ test: 'filter', seed: `board-${index}`, player });
  });

  expect(runs.filter((run) => run.outcome.status !== 'scored').length).toBeLessThan(10);
});
