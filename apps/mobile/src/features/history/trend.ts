import { getScoreScale, type TestId } from '@benchmark/engine';
import { scaleLinear } from 'd3-scale';
import { max, min, sumSimple } from 'simple-statistics';

/** Fewer scores are drawn as points, without a line. */
export const MIN_TREND_SCORE_COUNT = 3;

const MIN_BANDWIDTH = 1;
const BANDWIDTH_SHARE = 0.12;
const AXIS_INTERVAL_COUNT = 3;

/** A Gaussian-weighted moving average, whose standard deviation in runs grows with the number of `scores`. */
export function smoothScores(scores: readonly number[]): number[] {
  const bandwidth = Math.max(MIN_BANDWIDTH, scores.length * BANDWIDTH_SHARE);
  return scores.map((_, centerIndex) => {
    const getWeight = (index: number): number => Math.exp(-(((index - centerIndex) / bandwidth) ** 2) / 2);
    const weightedSum = sumSimple(scores.map((score, index) => score * getWeight(index)));
    return weightedSum / sumSimple(scores.map((_, index) => getWeight(index)));
  });
}

/** Round, ascending values that enclose the non-empty `scores`, no finer than the resolution of `test`. */
export function getAxisTicks(test: TestId, scores: number[]): number[] {
  const resolution = 10 ** -getScoreScale(test).decimalCount;
  const lowerBound = Math.max(0, min(scores) - resolution);
  const upperBound = Math.max(max(scores) + resolution, lowerBound + 2 * resolution);
  const intervalCount = Math.min(AXIS_INTERVAL_COUNT, Math.round((upperBound - lowerBound) / resolution));
  return scaleLinear().domain([lowerBound, upperBound]).nice(intervalCount).ticks(intervalCount);
}
