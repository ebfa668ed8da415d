import { sumSimple } from 'simple-statistics';
import { getScoreScale } from './scores';
import type { TestId } from './types';

export const MIN_DISTRIBUTION_ENTRY_COUNT = 50;

/** `lo` and `hi` are inclusive. */
export interface Bucket {
  lo: number;
  hi: number;
  count: number;
}

export interface Distribution {
  test: TestId;
  /** In ascending order of score, without overlap. */
  buckets: Bucket[];
  updatedAt: string;
}

export function countEntries(buckets: readonly Bucket[]): number {
  return sumSimple(buckets.map((bucket) => bucket.count));
}

/** The share of entries strictly worse than `score`, rounded down; null under 50 entries. */
export function calculatePercentile(
  { test, buckets }: Pick<Distribution, 'test' | 'buckets'>,
  score: number,
): number | null {
  const entryCount = countEntries(buckets);
  if (entryCount < MIN_DISTRIBUTION_ENTRY_COUNT) {
    return null;
  }
  const { higherIsBetter } = getScoreScale(test);
  const worseBuckets = buckets.filter((bucket) => (higherIsBetter ? bucket.hi < score : bucket.lo > score));
  return Math.floor((100 * countEntries(worseBuckets)) / entryCount);
}
