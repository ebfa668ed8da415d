import { median } from 'simple-statistics';
import { expect, test } from 'vitest';
import { createArray, replayRun, TEST_IDS } from '../../src';
import { playRun, simulateLongestRun, simulateReactionRun, simulateRun } from '../../src/simulation';
import { SEED } from '../helpers';

test.each(TEST_IDS)('a simulated %s run is deterministic in its seed', (testId) => {
  expect(simulateRun({ test: testId, seed: SEED })).toEqual(simulateRun({ test: testId, seed: SEED }));
});

test.each([
  ['visual', 6, 9],
  ['overdrive', 50_000, 80_000],
  ['reaction', 240, 300],
  ['precision', 2.5, 4.5],
  ['filter', 210, 270],
  ['scan', 4, 7],
] as const)('the median simulated %s score is from %d to %d', (testId, minScore, maxScore) => {
  const scores = createArray(100, (index) => simulateRun({ test: testId, seed: `seed-${index}` }).score);

  expect(median(scores)).toSatisfy((score) => score >= minScore && score <= maxScore);
});

test('playerSeed gives different players on one board', () => {
  const scores = ['a', 'b'].map((playerSeed) => simulateRun({ test: 'overdrive', seed: SEED, playerSeed }).score);

  expect(scores[0]).not.toBe(scores[1]);
});

test.each(TEST_IDS)('the longest %s run is verified with 4,999 events', (testId) => {
  const run = simulateLongestRun({ test: testId, seed: SEED });

  expect([replayRun(run).status, run.events.length]).toEqual(['verified', 4999]);
});

test('simulateReactionRun throws when the times give no score', () => {
  expect(() => simulateReactionRun({ seed: SEED, reactionTimesMs: Array(6).fill(50) })).toThrow('tooManyRestarts');
});

test('playRun throws when the player leaves a trial unfinished', () => {
  expect(() => playRun({ test: 'visual', seed: SEED, player: () => [] })).toThrow('no touch that ends the trial');
});
