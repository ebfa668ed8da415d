import { expect, test } from 'vitest';
import { getElement } from '../../src';
import { createPerfectPlayer, playRun } from '../../src/simulation';
import { SEED } from '../helpers';

const { trials } = playRun({ test: 'visual', seed: SEED, player: createPerfectPlayer() });

test.each([
  [1, 3, 3],
  [4, 6, 3],
  [5, 7, 4],
  [9, 11, 5],
  [13, 15, 6],
  [17, 19, 7],
  [21, 23, 8],
  [30, 32, 8],
])('level %i flashes %i cells on a grid of size %i', (level, expectedCellCount, expectedGridSize) => {
  const { targetCells, gridSize } = getElement(trials, level - 1);

  expect([targetCells.length, gridSize]).toEqual([expectedCellCount, expectedGridSize]);
});

test('the flash lasts 1,000 ms', () => {
  expect(getElement(trials, 0).stepTimesMs).toEqual([0, 1000]);
});
