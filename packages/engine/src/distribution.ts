import { sumSimple } from 'simple-statistics';
import { getScoreScale } from './scores';
import type { TestId } from './types';

export const MIN_DISTRIBUTION_ENTRY_COUNT = 50;
const MAX_BUCKET_COUNT = 400;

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

interface ScoreCount {
  score: number;
  count: number;
}

/**
 * `scoreCounts` has one element for each distinct score, in any order. Up to 400 scores get a bucket each. Beyond that,
 * neighbours merge into buckets of at most 0.5% of the entries, which keeps a percentile within 1 point. Any two
 * adjacent buckets then exceed 0.5%, so there are fewer than 400.
 */
export function createBuckets(scoreCounts: readonly ScoreCount[]): Bucket[] {
  const exactBuckets = scoreCounts
    .filter(({ count }) => count > 0)
    .map(({ score, count }) => ({ lo: score, hi: score, count }))
    .sort((first, second) => first.lo - second.lo);
  if (exactBuckets.length <= MAX_BUCKET_COUNT) {
    return exactBuckets;
  }
  const maxMergedCount = (2 * countEntries(exactBuckets)) / MAX_BUCKET_COUNT;
  const buckets: Bucket[] = [];
  for (const bucket of exactBuckets) {
    const lastBucket = buckets[buckets.length - 1];
    if (lastBucket !== undefined && lastBucket.count + bucket.count <= maxMergedCount) {
      lastBucket.hi = bucket.hi;
      lastBucket.count += bucket.count;
    } else {
      buckets.push(bucket);
    }
  }
  return buckets;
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
