import * as fc from 'fast-check';
import { sumSimple } from 'simple-statistics';
import { describe, expect, test } from 'vitest';
import { calculatePercentile, countEntries, createArray, createBuckets, getElement } from '../src';
import { PROPERTY_OPTIONS } from './helpers';

function createScoreCounts(firstScore: number, scoreCount: number) {
  return createArray(scoreCount, (index) => ({ score: firstScore + index, count: 1 }));
}

/** More distinct scores than buckets, some of them shared by many entries. */
const scoreCountsArbitrary = fc
  .array(fc.oneof({ weight: 50, arbitrary: fc.integer({ min: 1, max: 20 }) }, fc.integer({ min: 1, max: 2000 })), {
    minLength: 401,
    maxLength: 2000,
    size: 'max',
  })
  .map((counts) => counts.map((count, score) => ({ score, count })));

describe('calculatePercentile', () => {
  test.each([
    { testId: 'reaction', score: 210, expectedPercentile: 90 },
    { testId: 'reaction', score: 200, expectedPercentile: 100 },
    { testId: 'reaction', score: 300, expectedPercentile: 0 },
    { testId: 'visual', score: 210, expectedPercentile: 9 },
  ] as const)('$testId: $score among 201…300 is ahead of $expectedPercentile%', (row) => {
    const buckets = createBuckets(createScoreCounts(201, 100));

    expect(calculatePercentile({ test: row.testId, buckets }, row.score)).toBe(row.expectedPercentile);
  });

  test('does not count equal scores as worse', () => {
    expect(calculatePercentile({ test: 'scan', buckets: [{ lo: 5, hi: 5, count: 60 }] }, 5)).toBe(0);
  });

  test('rounds down', () => {
    const buckets = createBuckets(createScoreCounts(1, 60));

    // 40 of 60 is 66.7%.
    expect(calculatePercentile({ test: 'reaction', buckets }, 20)).toBe(66);
  });

  test.each([
    [0, null],
    [49, null],
    [50, 100],
  ])('with %i entries returns %s', (entryCount, expectedPercentile) => {
    const buckets = createBuckets(createScoreCounts(201, entryCount));

    expect(calculatePercentile({ test: 'reaction', buckets }, 200)).toBe(expectedPercentile);
  });

  test.each([
    ['overdrive', 1],
    ['visual', -1],
  ] as const)('is within 1 point when the %s buckets are merged', (testId, worseSign) => {
    fc.assert(
      fc.property(scoreCountsArbitrary, fc.nat(), (scoreCounts, index) => {
        const { score } = getElement(scoreCounts, index % scoreCounts.length);
        const buckets = createBuckets(scoreCounts);
        const worseCounts = scoreCounts.filter((entry) => Math.sign(entry.score - score) === worseSign);
        const worseCount = sumSimple(worseCounts.map(({ count }) => count));

        const percentile = calculatePercentile({ test: testId, buckets }, score);

        const exactPercentile = Math.floor((100 * worseCount) / countEntries(buckets));
        expect([exactPercentile, exactPercentile - 1]).toContain(percentile);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createBuckets', () => {
  test('sorts the scores in ascending order', () => {
    const buckets = createBuckets([
      { score: 3.27, count: 2 },
      { score: 2.84, count: 5 },
    ]);

    expect(buckets).toEqual([
      { lo: 2.84, hi: 2.84, count: 5 },
      { lo: 3.27, hi: 3.27, count: 2 },
    ]);
  });

  test('omits a score without entries', () => {
    expect(createBuckets([{ score: 7, count: 0 }])).toEqual([]);
  });

  test('keeps one bucket for each of 400 distinct scores', () => {
    expect(createBuckets(createScoreCounts(1, 400))).toHaveLength(400);
  });

  test('returns at most 400 buckets', () => {
    fc.assert(
      fc.property(scoreCountsArbitrary, (scoreCounts) => createBuckets(scoreCounts).length <= 400),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every entry when it merges buckets', () => {
    expect(countEntries(createBuckets(createScoreCounts(1, 12_345)))).toBe(12_345);
  });
});
