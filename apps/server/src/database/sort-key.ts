import { getScoreScale, type TestId } from '@benchmark/engine';

function getSortKeyFactor(test: TestId): number {
  const { decimalCount, higherIsBetter } = getScoreScale(test);
  return 10 ** decimalCount * (higherIsBetter ? -1 : 1);
}

/** Returns an integer that is lower for a better `score`, in every test. */
export function encodeSortKey(test: TestId, score: number): number {
  return Math.round(score * getSortKeyFactor(test));
}

export function decodeSortKey(test: TestId, sortKey: number): number {
  return sortKey / getSortKeyFactor(test);
}
