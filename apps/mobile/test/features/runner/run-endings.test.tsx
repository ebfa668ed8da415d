import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/press-button';
import { flushPromises } from '../../support/render';
import { CENTER, failLevels } from './support/players';
import { startRun } from './support/start-run';

test.each([
  ['background', /left the screen/],
  ['focusLost', /A call, the app switcher/],
])('the interruption "%s" discards the run and states the cause', async (cause, expectedMessage) => {
  const { phone, services } = await startRun('reaction');
  await phone.waitForLayer('red');

  await act(() => services.lifecycle.emitInterruption(cause));

  expect(screen.getByRole('heading', { name: 'Run interrupted' })).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a touch that the system takes over discards the run', async () => {
  await startRun('scan');

  await fireEvent(screen.getByLabelText('Scan board'), 'responderTerminate');

  expect(screen.getByText(/took over a touch/)).toBeOnTheScreen();
});

test('Retake after an interruption starts a new countdown', async () => {
  const { services } = await startRun('reaction');
  await act(() => services.lifecycle.emitInterruption('background'));

  await pressButton('Retake');

  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('an interruption during the last feedback keeps the run', async () => {
  const { phone, services, readStoredRuns } = await startRun('visual');
  await failLevels(phone, 3);
  await phone.advanceBy(200);

  await act(() => services.lifecycle.emitInterruption('background'));
  await flushPromises();

  expect(await readStoredRuns()).toMatchObject([{ score: 0 }]);
});

test('Quit during the last feedback opens the result', async () => {
  const { phone, navigation } = await startRun('visual');
  await failLevels(phone, 3);
  await phone.advanceBy(200);

  await pressButton('Quit');

  expect(navigation.getCurrentRoute().name).toBe('Result');
});

test('Back during the last feedback keeps the run', async () => {
  const { phone, navigation, finishRun } = await startRun('visual');
  await failLevels(phone, 3);
  await phone.advanceBy(200);

  await act(() => navigation.goBack());

  expect(await finishRun()).toMatchObject({ score: 0 });
});

test('Quit discards the run and goes back', async () => {
  const { phone, navigation, finishRun } = await startRun('visual');
  await failLevels(phone, 2);

  await pressButton('Quit');

  expect(await finishRun()).toBeUndefined();
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('keeps the screen awake only during the run', async () => {
  const { services } = await startRun('reaction');
  expect(services.screenWakeLock.holderCount).toBe(1);

  await pressButton('Quit');

  expect(services.screenWakeLock.holderCount).toBe(0);
});

test('Filter with no taps ends with no score and a reason', async () => {
  const { phone, readStoredRuns } = await startRun('filter', { refreshRateHz: 30 });

  await phone.advanceBy(50_000);

  expect(screen.getByRole('heading', { name: 'No score' })).toBeOnTheScreen();
  expect(screen.getByText(/More than 12 arrows got no tap/)).toBeOnTheScreen();
  expect(await readStoredRuns()).toEqual([]);
});

test.each([
  ['reaction', 11_000],
  ['filter', 22_000],
])('a tap every 50 ms in %s ends with no score', async (test, durationMs) => {
  const { phone } = await startRun(test, { refreshRateHz: 30 });

  for (let timeMs = 3000; timeMs < durationMs; timeMs += 50) {
    phone.queueTap(CENTER, timeMs, { holdMs: 20 });
  }
  await phone.advanceTo(durationMs);

  expect(screen.getByRole('heading', { name: 'No score' })).toBeOnTheScreen();
});

test('Overdrive ends with no score after 10 minutes without a tap', async () => {
  const { phone } = await startRun('overdrive');
  await phone.waitForLayer('response');
  await phone.advanceBy(100);

  phone.stallFrames(600_000);
  await phone.advanceBy(600_000);

  expect(screen.getByText(/reached its time limit/)).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function failWrite() {
    const run = await startRun('visual');
    run.services.databaseFile.failingSqlPattern = /insert into "runs"/;
    await failLevels(run.phone, 3);
    await run.finishRun();
    return run;
  }

  test('Retry stores the run and opens Result', async () => {
    const { services, navigation, readStoredRuns } = await failWrite();
    services.databaseFile.failingSqlPattern = null;

    await pressButton('Retry');

    expect(await readStoredRuns()).toMatchObject([{ test: 'visual', score: 0 }]);
    expect(navigation.getCurrentRoute().name).toBe('Result');
  });

  test.each([
    [false, 'Runner'],
    [true, 'Home'],
  ])('leaving asks first, and the answer %s ends on %s', async (isConfirmed, expectedRouteName) => {
    const { services, navigation } = await failWrite();
    services.dialogs.isConfirmed = isConfirmed;

    await pressButton('Close');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Discard this run?' }]);
    expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
  });
});
