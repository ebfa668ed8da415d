import { expect, test } from 'vitest';
import { createReleaseEvent, createRunState, createTapEvent } from '../src';
import { SEED } from './helpers';

const GRID_TRIAL = createRunState('visual', SEED).currentTrial;

test('a tap is rounded to 4 decimals', () => {
  expect(createTapEvent(GRID_TRIAL, 10, { x: 0.123456, y: 0.98764 })).toMatchObject({ x: 0.1235, y: 0.9876 });
});

test.each([
  { x: 0, y: 0, expectedCell: 0 },
  { x: 0.3333, y: 0, expectedCell: 0 },
  { x: 0.3334, y: 0, expectedCell: 1 },
  { x: 0.1, y: 0.5, expectedCell: 3 },
  { x: 1, y: 1, expectedCell: 8 },
])('a tap at $x, $y on a 3×3 grid is in cell $expectedCell', ({ x, y, expectedCell }) => {
  expect(createTapEvent(GRID_TRIAL, 10, { x, y }).cell).toBe(expectedCell);
});

test('the cell is computed from the rounded coordinates', () => {
  // 0.33334 is in the second column, but rounds to 0.3333.
  expect(createTapEvent(GRID_TRIAL, 10, { x: 0.33334, y: 0 }).cell).toBe(0);
});

test('a tap has no cell in a test without a grid', () => {
  const { currentTrial } = createRunState('precision', SEED);

  expect(createTapEvent(currentTrial, 10, { x: 0.5, y: 0.5 }).cell).toBeNull();
});

test('a release outside the board is clamped to it', () => {
  expect(createReleaseEvent(10, { x: -0.2, y: 1.4 })).toEqual({ t: 10, type: 'release', x: 0, y: 1, cell: null });
});
