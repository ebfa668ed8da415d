import { sumSimple } from 'simple-statistics';
import { createArray } from '../arrays';
import { UINT32_RANGE, type RandomSource } from '../random';

/** The sum of 12 uniform samples has a mean of 6 and a variance of 1. */
const UNIFORM_SAMPLES_PER_NORMAL = 12;

function sampleUniform(random: RandomSource): number {
  return random() / UINT32_RANGE;
}

export function sampleBoolean(random: RandomSource, probability: number): boolean {
  return sampleUniform(random) < probability;
}

/** Approximately normal. Exact methods need `log`, which differs between Hermes and V8. */
export function sampleNormal(random: RandomSource, mean: number, standardDeviation: number): number {
  const sum = sumSimple(createArray(UNIFORM_SAMPLES_PER_NORMAL, () => sampleUniform(random)));
  return mean + standardDeviation * (sum - UNIFORM_SAMPLES_PER_NORMAL / 2);
}

/**
 * Positive and right-skewed, as response times are: approximately log-normal around `median`, with a coefficient of
 * variation near `variation`. `z + sqrt(z² + 1)` approximates `exp(z)`.
 */
export function sampleSkewed(random: RandomSource, median: number, variation: number): number {
  const z = sampleNormal(random, 0, variation);
  return median * (z + Math.sqrt(z * z + 1));
}
