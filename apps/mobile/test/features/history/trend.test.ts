import { getAxisTicks, smoothScores } from '../../../src/features/history/trend';

describe('smoothScores', () => {
  test('keeps a constant series unchanged', () => {
    expect(smoothScores([240, 240, 240])).toEqual([expect.closeTo(240), expect.closeTo(240), expect.closeTo(240)]);
  });

  test('weights a neighbouring score by the normal density at one standard deviation', () => {
    // (300 + 2 × 200 × 0.6065) / (1 + 2 × 0.6065)
    expect(smoothScores([200, 300, 200])[1]).toBeCloseTo(245.19, 1);
  });
});

describe('getAxisTicks', () => {
  test('encloses the scores in round values', () => {
    expect(getAxisTicks('reaction', [218, 271])).toEqual([200, 220, 240, 260, 280]);
  });

  test('uses whole numbers around a single count', () => {
    expect(getAxisTicks('visual', [7])).toEqual([6, 7, 8]);
  });

  test('has no negative value for a score of 0', () => {
    expect(getAxisTicks('scan', [0])).toEqual([0, 1, 2]);
  });

  test('steps by a hundredth around a single Precision score', () => {
    expect(getAxisTicks('precision', [2.84])).toEqual([2.83, 2.84, 2.85]);
  });
});
