import { evaluateRun, getValidReactionTimesMs, TEST_IDS } from '@benchmark/engine';
import { screen } from '@testing-library/react-native';
import { HIDDEN } from './support/fake-phone';
import { CENTER, clearLevels, playReactionTrials, readArrowPoint, SCRIPTED_RUNS, watchFlash } from './support/players';
import { startRun } from './support/start-run';

const TOUCH_DELAYS_MS = [200, 0, 137, 50, 199, 16, 200];

describe.each([60, 90, 120])('at %i Hz', (refreshRateHz) => {
  test('records each reaction time within 1 ms, with touches delivered 0–200 ms late', async () => {
    const trueTimesMs = [210.4, 250.7, 190.2, 300.5, 230.9];
    const { phone, finishRun } = await startRun('reaction', { refreshRateHz, touchDelaysMs: TOUCH_DELAYS_MS });

    await playReactionTrials(phone, trueTimesMs);

    const recordedTimesMs = getValidReactionTimesMs(evaluateRun(await finishRun()).completedTrials);
    const errorsMs = trueTimesMs.map((trueTimeMs, index) => Math.abs(recordedTimesMs[index] - trueTimeMs));
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(1);
  });

  test('a tap made before green and delivered after it is a false start', async () => {
    const { phone } = await startRun('reaction', { refreshRateHz });
    const greenMs = await phone.waitForLayer('green');

    phone.queueTap(CENTER, greenMs - 20, { deliveryDelayMs: 200 });
    await phone.advanceTo(greenMs + 250);

    expect(screen.getByText('Too soon', HIDDEN)).toBeOnTheScreen();
  });
});

test.each(TEST_IDS)('%s keeps its score with touches delivered 0–200 ms late', async (test) => {
  const { phone, finishRun } = await startRun(test, { touchDelaysMs: TOUCH_DELAYS_MS });

  await SCRIPTED_RUNS[test].playRun(phone);

  expect(await finishRun()).toMatchObject({ test, score: SCRIPTED_RUNS[test].score });
});

test('times a tap that reaches JS before the report of its onset', async () => {
  const { phone } = await startRun('reaction', { messageDelayMs: 500 });
  const greenMs = await phone.waitForLayer('green');

  phone.queueTap(CENTER, greenMs + 180);
  await phone.advanceTo(greenMs + 200);

  expect(screen.getByText('180 ms', HIDDEN)).toBeOnTheScreen();
});

test('counts a Filter tap that is delivered after the arrow has timed out', async () => {
  const { phone } = await startRun('filter');
  const arrowMs = await phone.waitForLayer('arrow');

  phone.queueTap(readArrowPoint(), arrowMs + 1240, { deliveryDelayMs: 200 });
  await phone.advanceTo(arrowMs + 1450);

  expect(screen.queryByText('Too slow', HIDDEN)).toBeNull();
});

test('interrupts the run for a tap that is delivered after its trial was closed', async () => {
  const { phone } = await startRun('filter');
  const arrowMs = await phone.waitForLayer('arrow');

  phone.queueTap(readArrowPoint(), arrowMs + 1240, { deliveryDelayMs: 900 });
  await phone.advanceTo(arrowMs + 2200);

  expect(screen.getByText(/passed on a tap too late/)).toBeOnTheScreen();
});

test('ignores a tap made during the flash and delivered after it', async () => {
  const { phone } = await startRun('visual');
  const { responseMs, wrongPoints } = await watchFlash(phone);

  phone.queueTap(wrongPoints[0], responseMs - 5, { deliveryDelayMs: 200 });
  await phone.advanceBy(300);

  expect(screen.getByLabelText('3 of 3 lives left')).toBeOnTheScreen();
});

test('interrupts Overdrive when a late tap overruns the gap that its score includes', async () => {
  const { phone } = await startRun('overdrive', { touchDelaysMs: [700] });

  await clearLevels(phone, 1);
  await phone.advanceBy(1000);

  expect(screen.getByRole('heading', { name: 'Run interrupted' })).toBeOnTheScreen();
});
