import * as fc from 'fast-check';
import { sumSimple } from 'simple-statistics';
import { describe, expect, test } from 'vitest';
import { createArray, createBoard, getElement, TEST_IDS, type BoardSpec, type TestId } from '../../src';
import { createPerfectPlayer, playRun } from '../../src/simulation';
import { PROPERTY_OPTIONS, SEED, seedArbitrary } from '../helpers';

function assertForEveryBoard(testId: TestId, predicate: (board: BoardSpec) => boolean) {
  fc.assert(
    fc.property(seedArbitrary, (seed) => predicate(createBoard(testId, seed))),
    PROPERTY_OPTIONS,
  );
}

function isInRange(values: readonly number[], min: number, max: number) {
  return values.every((value) => Number.isInteger(value) && value >= min && value <= max);
}

describe.each(TEST_IDS)('%s', (testId) => {
  test('one seed always gives the same board', () => {
    expect(createBoard(testId, SEED)).toEqual(createBoard(testId, SEED));
  });

  test('consecutive daily seeds give different boards', () => {
    expect(createBoard(testId, 'daily:2027-01-11')).not.toEqual(createBoard(testId, 'daily:2027-01-12'));
  });
});

describe.each(['visual', 'overdrive', 'scan'] as const)('%s', (testId) => {
  test('the cells of each pattern are distinct', () => {
    assertForEveryBoard(testId, (board) => board.positions.every((cells) => new Set(cells).size === cells.length));
  });

  test('the cells of each level are inside its grid', () => {
    fc.assert(
      fc.property(seedArbitrary, (seed) =>
        playRun({ test: testId, seed, player: createPerfectPlayer() }).trials.every((trial) =>
          isInRange([...trial.targetCells, ...trial.distractorCells], 0, trial.gridSize * trial.gridSize - 1),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('Reaction Time delays are from 1,500 to 4,000 ms', () => {
  assertForEveryBoard('reaction', (board) => isInRange(board.delaysMs, 1500, 4000));
});

test('Precision dots lie within 10–90% of the field', () => {
  assertForEveryBoard('precision', (board) => isInRange(board.positions.flat(), 1000, 9000));
});

test('Filter has 20 stop trials among its 80', () => {
  assertForEveryBoard('filter', (board) => new Set(board.order).size === 20 && board.positions.length === 80);
});

test('Filter has no stop trial in the first two', () => {
  assertForEveryBoard('filter', (board) => isInRange(board.order, 2, 79));
});

test('Filter has 40 arrows on each side', () => {
  assertForEveryBoard('filter', (board) => sumSimple(board.positions.flat()) === 40);
});

test('Filter has 10 stop trials on each side', () => {
  assertForEveryBoard(
    'filter',
    (board) => sumSimple(board.order.flatMap((index) => getElement(board.positions, index))) === 10,
  );
});

test('Filter intervals are from 700 to 1,100 ms', () => {
  assertForEveryBoard('filter', (board) => isInRange(board.delaysMs, 700, 1100));
});

/** The 99.9th percentile of the chi-squared distribution with 8 degrees of freedom. */
const CHI_SQUARED_LIMIT = 26.12;
const BIN_COUNT = 9;
const BOARD_COUNT = 900;

/** `getValue` returns an integer from `min` to `max`. */
test.each<{ testId: TestId; min: number; max: number; getValue: (board: BoardSpec) => number | undefined }>([
  { testId: 'visual', min: 0, max: 8, getValue: (board) => board.positions[0]?.[2] },
  { testId: 'overdrive', min: 0, max: 8, getValue: (board) => board.positions[0]?.[0] },
  { testId: 'scan', min: 0, max: 8, getValue: (board) => board.positions[0]?.[1] },
  { testId: 'precision', min: 1000, max: 9000, getValue: (board) => board.positions[0]?.[0] },
  { testId: 'reaction', min: 1500, max: 4000, getValue: (board) => board.delaysMs[0] },
  { testId: 'filter', min: 700, max: 1100, getValue: (board) => board.delaysMs[0] },
])('$testId boards are uniform across consecutive seeds', ({ testId, min, max, getValue }) => {
  const values = createArray(BOARD_COUNT, (index) => getValue(createBoard(testId, `seed-${index}`)) ?? NaN);
  const binIndices = values.map((value) => Math.floor((BIN_COUNT * (value - min)) / (max - min + 1)));
  const counts = createArray(BIN_COUNT, (index) => binIndices.filter((binIndex) => binIndex === index).length);

  const expectedCount = BOARD_COUNT / BIN_COUNT;
  const chiSquared = sumSimple(counts.map((count) => (count - expectedCount) ** 2 / expectedCount));

  expect(chiSquared).toBeLessThan(CHI_SQUARED_LIMIT);
});
