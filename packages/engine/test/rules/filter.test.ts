import { expect, test } from 'vitest';
import { createArray, createRunState, type FilterTrial } from '../../src';
import {
  createFilterPlayer,
  createPerfectPlayer,
  createTouches,
  getCorrectPoints,
  getWrongPoint,
  playRun,
  type Player,
} from '../../src/simulation';
import { createOffset, createOnset, createTap, evaluateEvents, SEED } from '../helpers';

const FIRST_TRIAL = createRunState('filter', SEED).currentTrial;
const [CORRECT_POINT] = getCorrectPoints(FIRST_TRIAL);
const WRONG_POINT = getWrongPoint(FIRST_TRIAL);

function playFilter(player: Player<'filter'>) {
  return playRun({ test: 'filter', seed: SEED, player });
}

function getStopSignalDelaysMs(trials: readonly FilterTrial[]) {
  return trials.filter((trial) => trial.isStopTrial).map((trial) => trial.stopSignalDelayMs);
}

test.each([
  { t: 99, point: CORRECT_POINT, expectedResult: 'omission' },
  { t: 100, point: CORRECT_POINT, expectedResult: 'correct' },
  { t: 1250, point: CORRECT_POINT, expectedResult: 'correct' },
  { t: 1251, point: CORRECT_POINT, expectedResult: 'omission' },
  { t: 400, point: WRONG_POINT, expectedResult: 'wrongSide' },
])('a tap at $t ms on a go trial is $expectedResult', ({ t, point, expectedResult }) => {
  const state = evaluateEvents('filter', [createOnset(0), createTap(t, point)]);

  expect(state.completedTrials).toMatchObject([{ result: expectedResult }]);
});

test('a go trial without a tap is an omission', () => {
  const state = evaluateEvents('filter', [createOnset(0), createOffset(1250)]);

  expect(state.completedTrials).toMatchObject([{ result: 'omission', responseTimeMs: null }]);
});

test('only the first tap of a trial counts', () => {
  const state = evaluateEvents('filter', [createOnset(0), createTap(300, WRONG_POINT), createTap(320, CORRECT_POINT)]);

  expect(state.completedTrials).toMatchObject([{ result: 'wrongSide', responseTimeMs: 300 }]);
});

test('the SSD starts at 250 ms and rises by 50 ms after each stop, up to 900 ms', () => {
  const delaysMs = getStopSignalDelaysMs(playFilter(createPerfectPlayer()).trials);

  expect(delaysMs).toEqual([250, 300, 350, 400, 450, 500, 550, 600, 650, 700, 750, 800, 850, ...Array(7).fill(900)]);
});

test('the SSD falls by 50 ms after each failed stop, down to 50 ms', () => {
  const delaysMs = getStopSignalDelaysMs(playFilter(createFilterPlayer(400, Infinity)).trials);

  expect(delaysMs.slice(0, 7)).toEqual([250, 200, 150, 100, 50, 50, 50]);
});

test('a tap before the stop signal is a failed stop', () => {
  const { trials } = playFilter(createFilterPlayer(200, 240));

  expect(trials.find((trial) => trial.isStopTrial)).toMatchObject({ stopSignalDelayMs: 250, result: 'failedStop' });
});

test('the score is the median go time minus the mean SSD', () => {
  // A stop fails at an SSD of 250 ms and succeeds at 200 ms, so the SSD alternates around 225 ms.
  expect(playFilter(createFilterPlayer(480, 240)).outcome).toEqual({ status: 'scored', score: 255 });
});

test('no tap at all gives no score', () => {
  expect(playFilter(() => []).outcome).toEqual({ status: 'noScore', reason: 'tooManyOmissions' });
});

test('a tap every 50 ms gives no score', () => {
  const points = createArray(25, () => WRONG_POINT);

  expect(playFilter(() => createTouches(points, 50)).outcome).toEqual({
    status: 'noScore',
    reason: 'tooManyOmissions',
  });
});

test('waiting 450 ms in the first 30 trials gives no score', () => {
  const run = playFilter((trial) => createFilterPlayer(trial.trialIndex < 30 ? 930 : 480, 240)(trial));

  expect(run.outcome).toEqual({ status: 'noScore', reason: 'inconsistentGoTimes' });
});
