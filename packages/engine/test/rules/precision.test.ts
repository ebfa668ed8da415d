import { expect, test } from 'vitest';
import { getElement, type Point } from '../../src';
import { createTouches, playRun } from '../../src/simulation';
import { createOffset, createOnset, createTap, evaluateEvents, SEED } from '../helpers';

/** Repeats `offsets` from the dot across the ten trials. */
function playOffsets(offsets: Point[]) {
  return playRun({
    test: 'precision',
    seed: SEED,
    player: ({ target, trialIndex }) => {
      const offset = getElement(offsets, trialIndex % offsets.length);
      return createTouches([{ x: target.x + offset.x, y: target.y + offset.y }]);
    },
  });
}

test('the run has ten trials', () => {
  expect(playOffsets([{ x: 0, y: 0 }]).trials).toHaveLength(10);
});

test('the score is the mean distance as a percentage of the width', () => {
  const run = playOffsets([
    { x: 0.03, y: -0.04 },
    { x: -0.01, y: 0 },
  ]);

  // The errors alternate between 5% and 1%.
  expect(run.outcome).toEqual({ status: 'scored', score: 3 });
});

test('the score is rounded once, after the mean', () => {
  const run = playOffsets([
    { x: 0.0001, y: 0.0001 },
    { x: 0.0001, y: 0.0002 },
    { x: 0.0001, y: 0.0001 },
  ]);

  // Seven errors of 0.01414% and three of 0.02236% average 0.0166%. Rounded first, they would average 0.013%.
  expect(run.outcome).toEqual({ status: 'scored', score: 0.02 });
});

test('a mean halfway between two scores rounds up', () => {
  const run = playOffsets([
    { x: 0.01, y: 0 },
    { x: 0.0101, y: 0 },
  ]);

  expect(run.outcome).toEqual({ status: 'scored', score: 1.01 });
});

test('taps during the 500 ms flash and the 500 ms blank are ignored', () => {
  const events = [createOnset(0), createTap(499), createOffset(500), createTap(999), createOnset(1000)];

  expect(evaluateEvents('precision', events)).toMatchObject({ outcome: null, completedTrials: [] });
});

test('the first tap after the blank is the response', () => {
  const stimulusEvents = [createOnset(0), createOffset(500), createOnset(1000)];

  const state = evaluateEvents('precision', [...stimulusEvents, createTap(1000, { x: 0.2 }), createTap(1000)]);

  expect(state.completedTrials).toMatchObject([{ response: { x: 0.2 } }]);
});
