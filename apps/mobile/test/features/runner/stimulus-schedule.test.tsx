import { screen } from '@testing-library/react-native';
import { clearLevels, playFilterTrials, playPrecisionTrials, playReactionTrials } from './support/players';
import { startRun } from './support/start-run';

/** Longer than any trial, so no message from the UI runtime can affect a step's time. */
const MESSAGE_DELAY_MS = 5000;

describe.each([60, 120])('at %i Hz, with no message reaching JS', (refreshRateHz) => {
  const options = { refreshRateHz, messageDelayMs: MESSAGE_DELAY_MS };
  const halfFrameMs = 500 / refreshRateHz;

  test.each([
    ['visual', 'flash', 'response', 1000],
    ['overdrive', 'flash', 'response', 1000],
    ['scan', 'cue', 'flash', 1500],
    ['scan', 'flash', 'response', 1000],
    ['precision', 'dot', 'prompt', 1000],
  ])('%s goes from %s to %s within half a frame of %i ms', async (test, firstLayer, secondLayer, expectedMs) => {
    const { phone } = await startRun(test, options);

    const firstOnsetMs = await phone.waitForLayer(firstLayer);
    const secondOnsetMs = await phone.waitForLayer(secondLayer);

    expect(Math.abs(secondOnsetMs - firstOnsetMs - expectedMs)).toBeLessThanOrEqual(halfFrameMs);
  });

  test('the dot is visible for 500 ms, within half a frame', async () => {
    const { phone } = await startRun('precision', options);

    const onsetMs = await phone.waitForLayer('dot');
    await phone.waitForLayer('prompt');

    const [offsetMs] = phone.listChangeTimesMs('dot', false);
    expect(Math.abs(offsetMs - onsetMs - 500)).toBeLessThanOrEqual(halfFrameMs);
  });

  test('the first stop signal follows its arrow within half a frame of 250 ms', async () => {
    const { phone } = await startRun({ kind: 'tutorial', test: 'filter' }, options);
    await playFilterTrials(phone, 3);

    const arrowMs = await phone.waitForLayer('arrow');
    const stopSignalMs = await phone.waitForLayer('stopSignal');

    expect(Math.abs(stopSignalMs - arrowMs - 250)).toBeLessThanOrEqual(halfFrameMs);
  });
});

test('a late delivery does not move the flash that follows a tap', async () => {
  const { phone } = await startRun('overdrive', { touchDelaysMs: [200] });
  await clearLevels(phone, 1);
  const lastTapMs = performance.now();

  const flashMs = await phone.waitForLayer('flash');

  expect(Math.abs(flashMs - lastTapMs - 500)).toBeLessThanOrEqual(phone.frameIntervalMs / 2);
});

test('the first stimulus follows a countdown of three seconds', async () => {
  const { phone } = await startRun('reaction');
  const counts = [];
  for (const timeMs of [500, 1500, 2500]) {
    await phone.advanceTo(timeMs);
    counts.push(screen.getByText(/^\d$/).props.children);
  }

  const redMs = await phone.waitForLayer('red');

  expect({ counts, seconds: Math.round(redMs / 1000) }).toEqual({ counts: [3, 2, 1], seconds: 3 });
});

test('a frame gap that postpones the end of a flash interrupts the run', async () => {
  const { phone } = await startRun('visual');
  await phone.advanceTo((await phone.waitForLayer('flash')) + 950);

  phone.stallFrames(60);
  await phone.advanceBy(200);

  expect(screen.getByText(/The screen stalled/)).toBeOnTheScreen();
});

test('a frame gap directly after the frame that draws green interrupts the run', async () => {
  const { phone } = await startRun('reaction');
  await phone.waitForLayer('green');

  phone.stallFrames(60);
  await phone.advanceBy(200);

  expect(screen.getByText(/The screen stalled/)).toBeOnTheScreen();
});

test('a frame gap that moves no step is stored as dropped frames', async () => {
  const { phone, finishRun } = await startRun('reaction');
  await phone.advanceTo((await phone.waitForLayer('red')) + 200);

  phone.stallFrames(100);
  await playReactionTrials(phone, [210, 250, 190, 300, 230]);

  expect(await finishRun()).toMatchObject({ score: 230, droppedFrameCount: 6 });
});

test('stores the refresh rate with the run', async () => {
  const { phone, finishRun } = await startRun('precision', { refreshRateHz: 90 });

  await playPrecisionTrials(phone, 10);

  expect(await finishRun()).toMatchObject({ refreshRateHz: 90, droppedFrameCount: 0 });
});
