import { describe, expect, test } from 'vitest';
import { getRemainingLifeCount } from '../../src';
import { createPerfectPlayer, createRecallPlayer, playRun } from '../../src/simulation';
import { createFailingPlayer, SEED } from '../helpers';

describe.each([
  ['visual', 32],
  ['scan', 21],
] as const)('%s', (testId, maxScore) => {
  test('scores the highest count recalled in full', () => {
    const run = playRun({ test: testId, seed: SEED, player: createRecallPlayer(7) });

    expect(run.outcome).toEqual({ status: 'scored', score: 7 });
  });

  test('scores 0 when no level is cleared', () => {
    const run = playRun({ test: testId, seed: SEED, player: createRecallPlayer(0) });

    expect(run.outcome).toEqual({ status: 'scored', score: 0 });
  });

  test(`ends after ${maxScore} targets`, () => {
    const run = playRun({ test: testId, seed: SEED, player: createPerfectPlayer() });

    expect(run.outcome).toEqual({ status: 'scored', score: maxScore });
  });

  test('shares three lives across all levels', () => {
    const run = playRun({ test: testId, seed: SEED, player: createFailingPlayer((trial) => trial.retryIndex === 0) });

    expect(run.trials.map(getRemainingLifeCount)).toEqual([2, 2, 1, 1, 0]);
  });

  test('flashes a new pattern after a wrong tap', () => {
    const { trials } = playRun({ test: testId, seed: SEED, player: createRecallPlayer(0) });

    expect(new Set(trials.map((trial) => [...trial.targetCells].sort().join())).size).toBe(3);
  });

  test('a mistake does not change the patterns of later levels', () => {
    const player = createFailingPlayer((trial) => trial.failureCount === 0);
    const trialsWithMistake = playRun({ test: testId, seed: SEED, player }).trials.slice(2);
    const perfectTrials = playRun({ test: testId, seed: SEED, player: createPerfectPlayer() }).trials.slice(1);

    expect(trialsWithMistake.map((trial) => trial.targetCells)).toEqual(
      perfectTrials.map((trial) => trial.targetCells),
    );
  });
});
