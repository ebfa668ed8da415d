import { sumSimple } from 'simple-statistics';
import { createArray, getLastElement } from './arrays';
import { countEntries, MIN_DISTRIBUTION_ENTRY_COUNT, type Bucket, type Distribution } from './distribution';
import { getScoreScale } from './scores';

const BIN_COUNT = 40;
/** The curve omits this share of the entries at each end, so that outliers do not compress it. */
const TAIL_SHARE = 0.01;
/** Under 100 entries the 99th percentile is the maximum, so the share alone would omit no outlier. */
const MIN_TAIL_ENTRY_COUNT = 2;
/** Multiplies the interquartile range. Wider than the usual rules of thumb, to hide the noise of 50 entries. */
const KERNEL_RADIUS_FACTOR = 4.4;
/** The least radius, in bins, that hides the edges of the buckets. */
const MIN_KERNEL_RADIUS_BINS = 3;
/** The least radius, in units of the score's last decimal, that joins adjacent scores. */
const MIN_KERNEL_RADIUS_STEPS = 2;
/** The curve extends this share of the kernel's radius beyond each percentile, where it falls towards zero. */
const MARGIN_SHARE = 0.6;

interface DensityPoint {
  score: number;
  /** Relative to the curve's peak, from 0 to 1. */
  density: number;
}

function getMidpoint({ lo, hi }: Bucket): number {
  return (lo + hi) / 2;
}

/** `entryIndex` counts from the lowest score. */
function getScoreAtIndex(buckets: readonly Bucket[], entryIndex: number): number {
  let remainingCount = entryIndex;
  for (const bucket of buckets) {
    remainingCount -= bucket.count;
    if (remainingCount < 0) {
      return getMidpoint(bucket);
    }
  }
  return getMidpoint(getLastElement(buckets));
}

/** The triweight kernel: bell-shaped like a Gaussian, but a polynomial. `distance` is in radii. */
function getKernelWeight(distance: number): number {
  const base = Math.max(1 - distance * distance, 0);
  return base * base * base;
}

/** The kernel narrows with the fourth root of the entry count, as the sampling noise falls. */
function getSamplingRadius(buckets: readonly Bucket[]): number {
  const entryCount = countEntries(buckets);
  const interquartileRange = getScoreAtIndex(buckets, 0.75 * entryCount) - getScoreAtIndex(buckets, 0.25 * entryCount);
  return (KERNEL_RADIUS_FACTOR * interquartileRange) / Math.sqrt(Math.sqrt(entryCount));
}

function getIntegerScores(minScore: number, maxScore: number): number[] {
  const firstScore = Math.floor(minScore);
  return createArray(Math.ceil(maxScore) - firstScore + 1, (index) => firstScore + index);
}

function getBinEdges(minScore: number, maxScore: number): number[] {
  return createArray(BIN_COUNT + 1, (index) => minScore + (index * (maxScore - minScore)) / BIN_COUNT);
}

/**
 * A kernel density estimate from just below the 1st to just above the 99th percentile, in ascending order of score:
 * 41 equally spaced points, or one for each integer where the score is a count. Empty under 50 entries.
 */
export function getDensityCurve({ test, buckets }: Pick<Distribution, 'test' | 'buckets'>): DensityPoint[] {
  const entryCount = countEntries(buckets);
  if (entryCount < MIN_DISTRIBUTION_ENTRY_COUNT) {
    return [];
  }
  const { unit, decimalCount } = getScoreScale(test);
  const tailEntryCount = Math.max(Math.floor(TAIL_SHARE * entryCount), MIN_TAIL_ENTRY_COUNT);
  const lowScore = getScoreAtIndex(buckets, tailEntryCount);
  const highScore = getScoreAtIndex(buckets, entryCount - 1 - tailEntryCount);
  const scoreStep = Number(`1e-${decimalCount}`);
  const radius = Math.max(
    getSamplingRadius(buckets),
    (MIN_KERNEL_RADIUS_BINS * (highScore - lowScore)) / BIN_COUNT,
    MIN_KERNEL_RADIUS_STEPS * scoreStep,
  );
  const getScores = unit === 'cells' || unit === 'targets' ? getIntegerScores : getBinEdges;
  const points = getScores(Math.max(lowScore - MARGIN_SHARE * radius, 0), highScore + MARGIN_SHARE * radius).map(
    (score) => ({
      score,
      weight: sumSimple(
        buckets.map((bucket) => bucket.count * getKernelWeight((score - getMidpoint(bucket)) / radius)),
      ),
    }),
  );
  const peakWeight = Math.max(...points.map((point) => point.weight));
  return points.map(({ score, weight }) => ({ score, density: weight / peakWeight }));
}
