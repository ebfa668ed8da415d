import { expect, test } from 'vitest';
import { getCellCenter, getElement } from '../../src';
import { createPerfectPlayer, createTouches, playRun } from '../../src/simulation';
import { SEED } from '../helpers';

const { trials } = playRun({ test: 'scan', seed: SEED, player: createPerfectPlayer() });

test.each([
  [2, 3],
  [3, 3],
  [4, 4],
  [5, 4],
  [6, 5],
  [8, 5],
  [9, 6],
  [12, 6],
  [13, 7],
  [16, 7],
  [17, 8],
  [21, 8],
])('%i targets have as many distractors and a grid of size %i', (targetCount, expectedGridSize) => {
  const { targetCells, distractorCells, gridSize } = getElement(trials, targetCount - 2);

  expect([targetCells.length, distractorCells.length, gridSize]).toEqual([targetCount, targetCount, expectedGridSize]);
});

test('a 1,000 ms cue and a 500 ms blank precede the 1,000 ms flash', () => {
  expect(getElement(trials, 0).stepTimesMs).toEqual([0, 1000, 1500, 2500]);
});

test('both colours serve as the cue', () => {
  expect(new Set(trials.map((trial) => trial.cueColor))).toEqual(new Set(['blue', 'orange']));
});

test('a tap on a distractor costs a life', () => {
  const run = playRun({
    test: 'scan',
    seed: SEED,
    player: (trial) => createTouches([getCellCenter(getElement(trial.distractorCells, 0), trial.gridSize)]),
  });

  expect(run.trials.map((trial) => trial.result)).toEqual(['failed', 'failed', 'failed']);
});
