import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createArray } from '../src';
import { createRandomSource, createXoshiro128, hashSeed, sampleDistinctIntegers, sampleInteger } from '../src/random';
import { PROPERTY_OPTIONS, SEED, seedArbitrary } from './helpers';

test('xoshiro128** gives the reference output for the state 1, 2, 3, 4', () => {
  expect(createArray(5, createXoshiro128([1, 2, 3, 4]))).toEqual([11520, 0, 5927040, 70819200, 2031721883]);
});

test('the last character of a seed changes all four state words', () => {
  const firstState = hashSeed('daily:2027-01-11');

  const sharedWords = hashSeed('daily:2027-01-12').filter((word) => firstState.includes(word));

  expect(sharedWords).toEqual([]);
});

test('sampleInteger discards an output that would cause modulo bias', () => {
  // 2³² mod 3 is 1, so only the largest output is discarded.
  const outputs = [0xffff_ffff, 5];

  expect(sampleInteger(() => outputs.shift() ?? 0, 0, 2)).toBe(2);
});

test('sampleInteger includes both bounds', () => {
  const random = createRandomSource(SEED);

  expect(new Set(createArray(100, () => sampleInteger(random, 3, 5)))).toEqual(new Set([3, 4, 5]));
});

test('sampleDistinctIntegers returns a permutation when count equals the range', () => {
  fc.assert(
    fc.property(seedArbitrary, (seed) => {
      expect(sampleDistinctIntegers(createRandomSource(seed), 5, 1, 5).sort()).toEqual([1, 2, 3, 4, 5]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('sampleDistinctIntegers rejects a count larger than the range', () => {
  expect(() => sampleDistinctIntegers(createRandomSource(SEED), 6, 1, 5)).toThrow(
    'count must be at most 5, received 6',
  );
});
