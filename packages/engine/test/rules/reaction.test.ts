import { expect, test } from 'vitest';
import { createArray, createBoard, getElement } from '../../src';
import { createReactionPlayer, createTouches, playRun, simulateReactionRun } from '../../src/simulation';
import { createOnset, createTap, evaluateEvents, SEED } from '../helpers';

const GREEN_MS = getElement(createBoard('reaction', SEED).delaysMs, 0);
const VALID_TIMES_MS = [210, 250, 190, 300, 230];

function playAttempts(attemptTimesMs: (number | null)[]) {
  return playRun({ test: 'reaction', seed: SEED, player: createReactionPlayer(attemptTimesMs) });
}

test('reaction median: 210, 250, 190, 300 and 230 ms score 230', () => {
  expect(simulateReactionRun({ seed: SEED, reactionTimesMs: VALID_TIMES_MS }).score).toBe(230);
});

test('reaction false start: a tap on red restarts the trial and does not advance the count', () => {
  const state = evaluateEvents('reaction', [createOnset(0), createTap(500)]);

  expect(state).toMatchObject({
    completedTrials: [{ result: 'falseStart' }],
    currentTrial: { trialIndex: 0, retryIndex: 1 },
  });
});

test.each([
  [99, 'falseStart'],
  [100, 'valid'],
  [2000, 'valid'],
  [2001, 'timeout'],
])('a tap %i ms after green is %s', (delayMs, expectedResult) => {
  const state = evaluateEvents('reaction', [createOnset(0), createOnset(GREEN_MS), createTap(GREEN_MS + delayMs)]);

  expect(state.completedTrials).toMatchObject([{ result: expectedResult }]);
});

test('the time is measured from the recorded onset, not the scheduled one', () => {
  const state = evaluateEvents('reaction', [createOnset(0), createOnset(GREEN_MS + 8), createTap(GREEN_MS + 238)]);

  expect(state.completedTrials).toMatchObject([{ reactionTimeMs: 230 }]);
});

test('the time is measured to touch-down, not to release', () => {
  const run = playRun({ test: 'reaction', seed: SEED, player: () => [{ x: 0.5, y: 0.5, delayMs: 230, holdMs: 170 }] });

  expect(run.outcome).toEqual({ status: 'scored', score: 230 });
});

test('a tap during the 1,000 ms of feedback is ignored', () => {
  const state = evaluateEvents('reaction', [createOnset(0), createTap(500), createTap(1499)]);

  expect(state.completedTrials).toHaveLength(1);
});

test('no tap within 2,000 ms of green restarts the trial', () => {
  expect(playAttempts([null, ...VALID_TIMES_MS]).trials.slice(0, 2)).toMatchObject([
    { result: 'timeout', endedAtMs: GREEN_MS + 2000 },
    { trialIndex: 0, retryIndex: 1 },
  ]);
});

test('each retry of a trial has a different delay', () => {
  const { trials } = playAttempts([99, 99, 99, 99, 99, 99]);

  expect(new Set(trials.map((trial) => trial.steps[1]?.delayMs)).size).toBe(6);
});

test('a restart does not change the delays of later trials', () => {
  const trialsWithRestart = playAttempts([-300, ...VALID_TIMES_MS]).trials.slice(2);
  const trialsWithoutRestart = playAttempts(VALID_TIMES_MS).trials.slice(1);

  expect(trialsWithRestart.map((trial) => trial.steps)).toEqual(trialsWithoutRestart.map((trial) => trial.steps));
});

test('five restarts leave the score unchanged', () => {
  expect(playAttempts([50, null, -300, 99, 0, ...VALID_TIMES_MS]).outcome).toEqual({ status: 'scored', score: 230 });
});

test('the sixth restart of the run gives no score', () => {
  const run = playAttempts([50, 210, null, null, 250, -300, -300, 190, 99]);

  expect(run.outcome).toEqual({ status: 'noScore', reason: 'tooManyRestarts' });
});

test('a tap every 50 ms gives no score', () => {
  const points = createArray(120, () => ({ x: 0.5, y: 0.5 }));

  const run = playRun({
    test: 'reaction',
    seed: SEED,
    player: () => createTouches(points, 50).map((touch) => ({ ...touch, delayMs: touch.delayMs - 1000 })),
  });

  expect(run.outcome).toEqual({ status: 'noScore', reason: 'tooManyRestarts' });
});
