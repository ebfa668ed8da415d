import { describe, expect, test } from 'vitest';
import { createArray, createBoard, getDeadlineMs, getElement, getNextStepDueMs } from '../src';
import { createOffset, createOnset, createTap, evaluateEvents, SEED } from './helpers';

const GREEN_MS = getElement(createBoard('reaction', SEED).delaysMs, 0);
const VALID_TRIAL = [createOnset(0), createOnset(GREEN_MS), createTap(GREEN_MS + 200)];

describe('schedule', () => {
  test.each([950, 1050])('accepts a 1,000 ms flash that lasts %i ms', (durationMs) => {
    expect(evaluateEvents('visual', [createOnset(0), createOffset(durationMs)]).outcome).toBeNull();
  });

  test.each([949, 1051])('rejects a 1,000 ms flash that lasts %i ms', (durationMs) => {
    expect(evaluateEvents('visual', [createOnset(0), createOffset(durationMs)]).outcome?.status).toBe('invalid');
  });

  test('rejects a gap after a tap that is more than 50 ms short', () => {
    const state = evaluateEvents('reaction', [...VALID_TRIAL, createOnset(GREEN_MS + 200 + 949)]);

    expect(state.outcome?.status).toBe('invalid');
  });

  test('accepts a gap after a tap of any greater length', () => {
    const state = evaluateEvents('reaction', [...VALID_TRIAL, createOnset(60_000)]);

    expect(state.currentTrial.stepTimesMs).toEqual([60_000]);
  });

  test('measures the next step from the tap that ended the trial', () => {
    expect(getNextStepDueMs(evaluateEvents('reaction', VALID_TRIAL))).toBe(GREEN_MS + 1200);
  });

  test('rejects a stimulus of the wrong type', () => {
    expect(evaluateEvents('visual', [createOnset(0), createOnset(1000)]).outcome?.status).toBe('invalid');
  });

  test('rejects a second flash during recall', () => {
    const state = evaluateEvents('visual', [createOnset(0), createOffset(1000), createOnset(2000)]);

    expect(state.outcome).toEqual({ status: 'invalid', violation: 'no stimulus is scheduled at t=2000' });
  });

  test('ignores green when an earlier tap has ended its trial', () => {
    const state = evaluateEvents('reaction', [createOnset(0), createTap(GREEN_MS - 10), createOnset(GREEN_MS)]);

    expect(state).toMatchObject({ outcome: null, currentTrial: { retryIndex: 1, stepTimesMs: [] } });
  });

  test('ignores the end of green when an earlier tap has ended its trial', () => {
    const state = evaluateEvents('reaction', [...VALID_TRIAL, createOffset(GREEN_MS + 2000)]);

    expect(state).toMatchObject({ outcome: null, currentTrial: { trialIndex: 1, stepTimesMs: [] } });
  });
});

describe('format', () => {
  test.each([
    ['a negative t', [createOnset(-1)]],
    ['a decreasing t', [createOnset(10), createTap(9)]],
    ['a fractional t', [createOnset(0.5)]],
    ['a t of NaN', [createOnset(NaN)]],
    ['an x above 1', [createOnset(0), createTap(10, { x: 1.01 })]],
    ['a y of NaN', [createOnset(0), createTap(10, { y: NaN })]],
    ['a cell in a test without a grid', [createOnset(0), createTap(10, { cell: 0 })]],
  ])('rejects %s', (_description, events) => {
    expect(evaluateEvents('reaction', events).outcome?.status).toBe('invalid');
  });

  test('rejects a cell that does not match x and y', () => {
    const state = evaluateEvents('visual', [createOnset(0), createOffset(1000), createTap(1200, { cell: 0 })]);

    expect(state.outcome).toEqual({ status: 'invalid', violation: 'cell must be 4 at t=1200, received 0' });
  });

  test('ignores the cell of a tap between trials, when no grid is active', () => {
    expect(evaluateEvents('visual', [createTap(0, { cell: 15 })]).outcome).toBeNull();
  });
});

describe('limits', () => {
  test.each([
    { t: 1_799_999, expectedOutcome: null },
    { t: 1_800_000, expectedOutcome: { status: 'noScore', reason: 'timeLimit' } },
  ])('an event at $t ms gives the outcome $expectedOutcome', ({ t, expectedOutcome }) => {
    expect(evaluateEvents('visual', [createTap(t, { type: 'release' })]).outcome).toEqual(expectedOutcome);
  });

  test.each([
    { eventCount: 4999, expectedOutcome: null },
    { eventCount: 5000, expectedOutcome: { status: 'noScore', reason: 'eventLimit' } },
  ])('$eventCount events give the outcome $expectedOutcome', ({ eventCount, expectedOutcome }) => {
    const events = createArray(eventCount, () => createTap(0));

    expect(evaluateEvents('reaction', events).outcome).toEqual(expectedOutcome);
  });

  test('the Overdrive deadline is 10 minutes after the first onset', () => {
    expect(getDeadlineMs(evaluateEvents('overdrive', [createOnset(16)]))).toBe(600_016);
  });
});
