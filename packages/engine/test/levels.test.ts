import { expect, test } from 'vitest';
import { summarizeLevels } from '../src';
import { playRun } from '../src/simulation';
import { createFailingPlayer, SEED } from './helpers';

test('counts the failures at each level, including the one that ended the run', () => {
  const player = createFailingPlayer((trial) => trial.failureCount === 0 || trial.levelIndex === 2);

  const levels = summarizeLevels(playRun({ test: 'visual', seed: SEED, player }).trials);

  expect(levels).toMatchObject([
    { targetCount: 3, failureCount: 1, isCleared: true },
    { targetCount: 4, failureCount: 0, isCleared: true },
    { targetCount: 5, failureCount: 2, isCleared: false },
  ]);
});

test('a duration includes the gap before the level and its failed attempts', () => {
  const player = createFailingPlayer((trial) => trial.levelIndex === 1 && trial.retryIndex === 0);

  const levels = summarizeLevels(playRun({ test: 'overdrive', seed: SEED, player }).trials);

  // A gap takes 500 ms, a flash 1,000 ms and a tap 250 ms. The first level has no gap.
  expect(levels.slice(0, 3).map((level) => level.durationMs)).toEqual([1750, 1750 + 2500, 2750]);
});
