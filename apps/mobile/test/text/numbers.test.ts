import { formatScore, formatScoreDifference } from '../../src/text/numbers';

test.each([
  ['overdrive', 48312, '48,312 ms'],
  ['precision', 2.8, '2.80%'],
  ['visual', 0, '0 cells'],
  ['scan', 7, '7 targets'],
])('formats the %s score %d as %j', (testId, score, expectedText) => {
  expect(formatScore(testId, score)).toBe(expectedText);
});

test.each([
  ['reaction', 218, 227, '9 ms faster'],
  ['filter', 240, 225, '15 ms slower'],
  ['precision', 2.84, 3.27, '0.43 closer'],
  ['visual', 9, 8, '1 cell more'],
  ['scan', 4, 6, '2 targets fewer'],
])('describes the %s score %d against %d as %j', (testId, score, referenceScore, expectedText) => {
  expect(formatScoreDifference(testId, score, referenceScore)).toBe(expectedText);
});
