import { expect, test } from 'vitest';
import { compareScores } from '../src';

test.each([
  ['visual', [9, 7, 5]],
  ['scan', [9, 7, 5]],
  ['overdrive', [5, 7, 9]],
  ['reaction', [5, 7, 9]],
  ['precision', [5, 7, 9]],
  ['filter', [5, 7, 9]],
] as const)('compareScores sorts the best %s score first', (testId, expectedOrder) => {
  expect([7, 9, 5].sort((first, second) => compareScores(testId, first, second))).toEqual(expectedOrder);
});

test('compareScores returns 0 for a tie', () => {
  expect(compareScores('precision', 2.84, 2.84)).toBe(0);
});
