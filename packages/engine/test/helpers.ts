import * as fc from 'fast-check';
import { evaluateRun, type InputEvent, type TestId } from '../src';
import { createTouches, getCorrectPoints, getWrongPoint } from '../src/simulation';
import type { GridTrial } from '../src/rules/grid-recall';

export const SEED = 'fixed';

/** A fixed fast-check seed makes every failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 50 };

export const seedArbitrary = fc.string({ maxLength: 64 });

export function createOnset(t: number): InputEvent {
  return { t, type: 'stimulusOn', x: 0, y: 0, cell: null };
}

export function createOffset(t: number): InputEvent {
  return { t, type: 'stimulusOff', x: 0, y: 0, cell: null };
}

export function createTap(t: number, overrides: Partial<InputEvent> = {}): InputEvent {
  return { t, type: 'tap', x: 0.5, y: 0.5, cell: null, ...overrides };
}

export function evaluateEvents<Test extends TestId>(test: Test, events: InputEvent[]) {
  return evaluateRun({ test, seed: SEED, events });
}

/** Clears every grid trial except those for which `shouldFail` is true, with one tap every 250 ms. */
export function createFailingPlayer(shouldFail: (trial: GridTrial) => boolean) {
  return (trial: GridTrial) => createTouches(shouldFail(trial) ? [getWrongPoint(trial)] : getCorrectPoints(trial));
}
