import { expect, test } from 'vitest';
import { getElement } from '../../src';
import { createPerfectPlayer, playRun } from '../../src/simulation';
import { createFailingPlayer, SEED } from '../helpers';

test('overdrive length: the run ends after level 10', () => {
  const { trials } = playRun({ test: 'overdrive', seed: SEED, player: createPerfectPlayer() });

  expect(trials.map((trial) => trial.targetCells.length)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('overdrive length: the score is the total time in ms', () => {
  const run = playRun({ test: 'overdrive', seed: SEED, player: createPerfectPlayer(200) });

  // 10 flashes of 1,000 ms, 9 gaps of 500 ms and 75 taps 200 ms apart.
  expect(run.outcome).toEqual({ status: 'scored', score: 29_500 });
});

test('wrong taps cost time and no life', () => {
  const player = createFailingPlayer((trial) => trial.failureCount < 4);

  // 33,250 ms with taps 250 ms apart, and 1,750 ms for each failure: a flash, a tap and a gap.
  expect(playRun({ test: 'overdrive', seed: SEED, player }).outcome).toEqual({ status: 'scored', score: 40_250 });
});

test('a wrong tap flashes the same pattern again', () => {
  const player = createFailingPlayer((trial) => trial.failureCount === 0);

  const { trials } = playRun({ test: 'overdrive', seed: SEED, player });

  expect(getElement(trials, 1).targetCells).toEqual(getElement(trials, 0).targetCells);
});

test('a run longer than 10 minutes gives no score', () => {
  // 14,500 ms of flashes and gaps, and 75 taps 7,807 ms apart: 600,025 ms.
  const run = playRun({ test: 'overdrive', seed: SEED, player: createPerfectPlayer(7807) });

  expect(run.outcome).toEqual({ status: 'noScore', reason: 'timeLimit' });
});
