import { describe, expect, test } from 'vitest';
import { applyEvent, createTapEvent, getElement, type GridTrial, type Point, type RunState } from '../../src';
import { getCorrectPoints, getWrongPoint } from '../../src/simulation';
import { createOffset, createOnset, evaluateEvents } from '../helpers';

const FLASH = [createOnset(0), createOffset(1000)];
const CUE_AND_FLASH = [...FLASH, createOnset(1500), createOffset(2500)];
const TAP_MS = 3000;

/** Applies every tap with the same `t`, as simultaneous fingers. */
function applyTaps(state: RunState<'visual' | 'overdrive' | 'scan'>, points: Point[]) {
  const taps = points.map((point) => createTapEvent(state.currentTrial, TAP_MS, point));
  return taps.reduce((previousState, tap) => applyEvent(previousState, tap), state);
}

function getFirstCorrectPoint(trial: GridTrial) {
  return getElement(getCorrectPoints(trial), 0);
}

describe.each([
  ['visual', FLASH],
  ['overdrive', FLASH],
  ['scan', CUE_AND_FLASH],
] as const)('%s', (testId, stimulusEvents) => {
  const recallState = evaluateEvents(testId, stimulusEvents);
  const trial = recallState.currentTrial;

  test('correct cells at the same t all count, in any order', () => {
    const state = applyTaps(recallState, getCorrectPoints(trial).reverse());

    expect(state.completedTrials).toMatchObject([{ result: 'cleared', endedAtMs: TAP_MS }]);
  });

  test('a second tap on a selected cell is ignored', () => {
    const state = applyTaps(recallState, [getFirstCorrectPoint(trial), getFirstCorrectPoint(trial)]);

    expect(state.currentTrial).toMatchObject({ selectedCells: [trial.targetCells[0]], failureCount: 0 });
  });

  test('a tap during the flash is ignored', () => {
    const flashState = evaluateEvents(testId, stimulusEvents.slice(0, -1));

    expect(applyTaps(flashState, [getWrongPoint(trial)]).currentTrial).toBe(flashState.currentTrial);
  });

  test('a wrong tap restarts the level', () => {
    const state = applyTaps(recallState, [getFirstCorrectPoint(trial), getWrongPoint(trial)]);

    expect(state.currentTrial).toMatchObject({ levelIndex: 0, retryIndex: 1, selectedCells: [] });
  });

  test('two wrong taps at the same t count as one failure', () => {
    const state = applyTaps(recallState, [getWrongPoint(trial), getWrongPoint(trial)]);

    expect(state.currentTrial.failureCount).toBe(1);
  });
});
