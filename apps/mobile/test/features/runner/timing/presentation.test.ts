import { advanceFrameClock, INITIAL_FRAME_CLOCK } from '../../../../src/features/runner/timing/frame-clock';
import { INITIAL_PRESENTATION_LOG, presentFrame } from '../../../../src/features/runner/timing/presentation';

const STEPS = [
  { layer: 'flash', delayMs: 500 },
  { layer: null, delayMs: 100 },
];

/** Runs a 50 Hz display for one second. */
function listOnsetsMs(firstStepDueMs: number) {
  const schedule = { trialIndex: 0, steps: STEPS, firstStepDueMs };
  let log = INITIAL_PRESENTATION_LOG;
  for (let onsetMs = 0; onsetMs < 1000; onsetMs += 20) {
    log = presentFrame(log, schedule, { onsetMs, intervalMs: 20, gapMs: 20 });
  }
  return log.steps.map((step) => step.onsetMs);
}

function createClock(gapsMs: number[]) {
  return gapsMs.reduce(
    (clock, gapMs) => advanceFrameClock(clock, clock.timestampMs + gapMs),
    advanceFrameClock(INITIAL_FRAME_CLOCK, 0),
  );
}

test.each([
  [209, 200],
  [211, 220],
])('presents a step that is due at %i ms on the nearest frame, at %i ms', (dueMs, expectedOnsetMs) => {
  expect(listOnsetsMs(dueMs)[0]).toBe(expectedOnsetMs);
});

test("measures a step from the previous step's actual onset, not from its due time", () => {
  expect(listOnsetsMs(-300)).toEqual([0, 100]);
});

test('one long gap does not change the frame interval', () => {
  expect(createClock([10, 10, 10, 90]).intervalMs).toBe(10);
});

test('counts each vsync in a long gap as a dropped frame', () => {
  expect(createClock([10, 10, 10, 40, 11]).droppedFrameCount).toBe(3);
});

test('follows a change of the refresh rate within 8 frames', () => {
  expect(createClock([...Array(30).fill(16), ...Array(8).fill(8)]).intervalMs).toBe(8);
});
