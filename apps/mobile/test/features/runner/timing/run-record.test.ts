import {
  closeTrial,
  createRunRecord,
  evaluateOpenTrial,
  isLateTap,
  recordSteps,
  recordTouch,
} from '../../../../src/features/runner/timing/run-record';

const ORIGIN_MS = 50_000.4;

/** A Visual Memory run whose flash started at t = 0 and ended at t = 1,000. */
function createRecallRecord() {
  return recordSteps(createRunRecord('visual', 'seed'), [createStep(0), createStep(1000)]);
}

function createStep(t: number) {
  return { onsetMs: ORIGIN_MS + t, intervalMs: 16, gapMs: 16, nextGapMs: 16 };
}

function createTouch(t: number, type = 'tap') {
  return { type, x: 0.25, y: 0.5, timestampMs: ORIGIN_MS + t };
}

function listEvents(record) {
  return evaluateOpenTrial(record).events.map(({ type, t }) => `${type} ${t}`);
}

/** A Filter run whose first trial ended with a tap at t = 400. */
function createClosedRecord() {
  return closeTrial(recordTouch(recordSteps(createRunRecord('filter', 'seed'), [createStep(0)]), createTouch(400)));
}

test('orders events by timestamp, not by arrival', () => {
  const record = recordTouch(createRecallRecord(), createTouch(700));

  expect(listEvents(record)).toEqual(['stimulusOn 0', 'tap 700', 'stimulusOff 1000']);
});

test('puts a step before a tap with the same t', () => {
  const record = recordTouch(createRecallRecord(), createTouch(999.8));

  expect(listEvents(record)).toEqual(['stimulusOn 0', 'stimulusOff 1000', 'tap 1000']);
});

test('drops the steps that were presented after the tap that ended their trial', () => {
  const record = recordSteps(createRunRecord('filter', 'seed'), [createStep(0), createStep(1250)]);

  expect(listEvents(recordTouch(record, createTouch(1240)))).toEqual(['stimulusOn 0', 'tap 1240']);
});

test('drops a touch that precedes the first onset', () => {
  const record = recordTouch(createRecallRecord(), createTouch(-1));

  expect(listEvents(record)).toEqual(['stimulusOn 0', 'stimulusOff 1000']);
});

test('carries a touch after the end of a trial into the next trial', () => {
  const openRecord = recordSteps(createRunRecord('filter', 'seed'), [createStep(0)]);

  const record = closeTrial([createTouch(400), createTouch(470, 'release')].reduce(recordTouch, openRecord));

  expect(listEvents(record)).toEqual(['release 470']);
});

test.each([
  ['tap', 399, true],
  ['tap', 400, false],
  ['tap', -5, false],
  ['release', 399, false],
])('after a trial closed at t = 400, a %s at t = %i is late: %s', (type, t, isExpectedLate) => {
  expect(isLateTap(createClosedRecord(), createTouch(t, type))).toBe(isExpectedLate);
});
