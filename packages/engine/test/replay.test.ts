import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { EVENT_TYPES, getLastElement, replayRun, TEST_IDS } from '../src';
import { simulateReactionRun, simulateRun } from '../src/simulation';
import { createTap, PROPERTY_OPTIONS, SEED, seedArbitrary } from './helpers';

const NOT_REPRODUCIBLE = { status: 'rejected', rejectReason: 'not reproducible' };

const eventArbitrary = fc.record({
  t: fc.oneof(fc.nat(20_000), fc.double()),
  type: fc.constantFrom(...EVENT_TYPES),
  x: fc.oneof(fc.double({ min: 0, max: 1 }), fc.double()),
  y: fc.double({ min: 0, max: 1 }),
  cell: fc.option(fc.integer({ min: -1, max: 64 })),
});

describe.each(TEST_IDS)('%s', (testId) => {
  const runArbitrary = seedArbitrary.map((seed) => simulateRun({ test: testId, seed }));

  test('a simulated run replays to its own score', () => {
    fc.assert(
      fc.property(runArbitrary, (run) => {
        expect(replayRun(run)).toEqual({ status: 'verified', score: run.score });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([1, -1])('tampered score rejected: a score altered by %i is not reproducible', (change) => {
    fc.assert(
      fc.property(runArbitrary, (run) => {
        expect(replayRun({ ...run, score: run.score + change })).toEqual(NOT_REPRODUCIBLE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an incomplete log is not reproducible', () => {
    fc.assert(
      fc.property(runArbitrary, fc.nat(), (run, index) => {
        const events = run.events.slice(0, index % run.events.length);

        expect(replayRun({ ...run, events })).toEqual(NOT_REPRODUCIBLE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a log is not reproducible on another seed', () => {
    expect(replayRun({ ...simulateRun({ test: testId, seed: SEED }), seed: 'other' })).toEqual(NOT_REPRODUCIBLE);
  });

  test('a tap 100 ms after the last trial leaves the score unchanged', () => {
    const run = simulateRun({ test: testId, seed: SEED });
    const events = [...run.events, createTap(getLastElement(run.events).t + 100)];

    expect(replayRun({ ...run, events })).toEqual({ status: 'verified', score: run.score });
  });

  test('an arbitrary event list is rejected without an exception', () => {
    fc.assert(
      fc.property(runArbitrary, fc.array(eventArbitrary, { maxLength: 200, size: 'max' }), (run, events) => {
        expect(replayRun({ ...run, events })).toEqual(NOT_REPRODUCIBLE);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('arbitrary events merged into a legal log never cause an exception', () => {
    fc.assert(
      fc.property(runArbitrary, fc.array(eventArbitrary), (run, extraEvents) => {
        const events = [...run.events, ...extraEvents.filter(({ t }) => Number.isInteger(t) && t >= 0)];
        events.sort((first, second) => first.t - second.t);

        expect(() => replayRun({ ...run, events })).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a time that differs by less than 1 ms is verified with the replayed score', () => {
  const run = simulateReactionRun({ seed: SEED, reactionTimesMs: [230, 230, 230, 230, 230] });

  expect(replayRun({ ...run, score: 230.9 })).toEqual({ status: 'verified', score: 230 });
});

test('a Precision score that differs by 0.01 is not reproducible', () => {
  const run = simulateRun({ test: 'precision', seed: SEED });

  expect(replayRun({ ...run, score: run.score - 0.01 })).toEqual(NOT_REPRODUCIBLE);
});

test('a score of NaN is not reproducible', () => {
  expect(replayRun({ ...simulateRun({ test: 'reaction', seed: SEED }), score: NaN })).toEqual(NOT_REPRODUCIBLE);
});

test('a decreasing t after the last trial is not reproducible', () => {
  const run = simulateRun({ test: 'reaction', seed: SEED });

  expect(replayRun({ ...run, events: [...run.events, createTap(0)] })).toEqual(NOT_REPRODUCIBLE);
});

test('an unsupported engine version is outdated', () => {
  const run = { ...simulateRun({ test: 'reaction', seed: SEED }), engineVersion: '0.9.0' };

  expect(replayRun(run)).toEqual({ status: 'rejected', rejectReason: 'outdated version' });
});
