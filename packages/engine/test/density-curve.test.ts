import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createArray, createBuckets, getDensityCurve, getElement, getLastElement, TEST_IDS, type TestId } from '../src';
import { simulateRun } from '../src/simulation';
import { PROPERTY_OPTIONS } from './helpers';

function createCurve(testId: TestId, scores: number[]) {
  const scoreCounts = Array.from(
    Map.groupBy(scores, (score) => score),
    ([score, entries]) => ({ score, count: entries.length }),
  );
  return getDensityCurve({ test: testId, buckets: createBuckets(scoreCounts) });
}

function simulateScores(testId: TestId, playerCount: number) {
  return createArray(playerCount, (index) => simulateRun({ test: testId, seed: `player-${index}` }).score);
}

test('is empty under 50 entries', () => {
  expect(createCurve('reaction', Array(49).fill(250))).toEqual([]);
});

test('has 41 points for a continuous score', () => {
  expect(createCurve('overdrive', simulateScores('overdrive', 50))).toHaveLength(41);
});

test('has one point for each integer where the score is a count', () => {
  const curve = createCurve('visual', [...Array(20).fill(6), ...Array(40).fill(7), ...Array(20).fill(8)]);

  expect(curve.map((point) => point.score)).toEqual([4, 5, 6, 7, 8, 9, 10]);
});

test('peaks at the score that every entry shares', () => {
  expect(getElement(createCurve('reaction', Array(60).fill(250)), 20)).toEqual({ score: 250, density: 1 });
});

test('is not stretched by an outlier among 50 entries', () => {
  const curve = createCurve('reaction', [...createArray(49, (index) => 220 + index), 1900]);

  expect(getLastElement(curve).score).toBeLessThan(320);
});

test('keeps two separate groups as two peaks', () => {
  const curve = createCurve(
    'reaction',
    createArray(10_000, (index) => (index % 2 === 0 ? 200 : 400) + (index % 21)),
  );

  expect(getElement(curve, 20).density).toBeLessThan(0.1);
});

test.each(TEST_IDS.flatMap((testId) => [50, 300].map((playerCount) => ({ testId, playerCount }))))(
  '$testId has a single peak with $playerCount simulated players',
  ({ testId, playerCount }) => {
    const densities = createCurve(testId, simulateScores(testId, playerCount)).map((point) => point.density);

    const visiblePeaks = densities.filter(
      (density, index) => density > Math.max(0.15, densities[index - 1] ?? 0, densities[index + 1] ?? 0),
    );

    expect(visiblePeaks).toEqual([1]);
  },
);

test.each(['scan', 'precision', 'overdrive'] as const)('%s is drawable for any distribution', (testId) => {
  const scoreCountsArbitrary = fc.uniqueArray(
    fc.record({ score: fc.nat(testId === 'scan' ? 21 : 600_000), count: fc.integer({ min: 50, max: 1_000_000 }) }),
    { minLength: 1, selector: ({ score }) => score },
  );

  fc.assert(
    fc.property(scoreCountsArbitrary, (scoreCounts) => {
      const curve = getDensityCurve({ test: testId, buckets: createBuckets(scoreCounts) });

      expect(curve.every(({ score, density }) => score >= 0 && density >= 0 && density <= 1)).toBe(true);
      expect(getLastElement(curve).score).toBeGreaterThan(getElement(curve, 0).score);
    }),
    PROPERTY_OPTIONS,
  );
});
