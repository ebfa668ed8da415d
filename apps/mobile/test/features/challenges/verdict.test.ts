import { getVerdict } from '../../../src/features/challenges/verdict';

test.each([
  ['reaction', 210, 230, 'win'],
  ['reaction', 230, 210, 'loss'],
  ['visual', 9, 8, 'win'],
  ['visual', 8, 9, 'loss'],
  ['precision', 2.84, 2.85, 'win'],
  ['precision', 2.84, 2.84, 'tie'],
] as const)('in %s, %d against %d is a %s', (test, ownScore, opponentScore, expectedVerdict) => {
  expect(getVerdict(test, ownScore, opponentScore)).toBe(expectedVerdict);
});
