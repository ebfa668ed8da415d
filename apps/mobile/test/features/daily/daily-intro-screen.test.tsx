import { act, screen, userEvent } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { DailyIntroScreen } from '../../../src/features/daily/daily-intro-screen';
import { flushPromises, renderScreen } from '../../support/render';
import { renderApp } from '../../support/render-app';

const TODAY = '2027-03-14';
/** Covers the countdown and the first flash. */
const PLAY_DURATION_SECONDS = 6;

afterEach(() => {
  jest.useRealTimers();
});

function renderIntroAfterRun(runFields) {
  const services = new FakeServices();
  const run = { ...createFakeRun(services, runFields), status: runFields.status };
  return renderScreen('DailyIntro', DailyIntroScreen, { services, runs: [run] });
}

test('Begin requests the daily board', async () => {
  const { navigation } = await renderScreen('DailyIntro', DailyIntroScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Begin' }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Runner', params: { request: { kind: 'daily' } } });
});

test('explains a restart before the first attempt', async () => {
  await renderScreen('DailyIntro', DailyIntroScreen);

  expect(screen.getByText(/If you quit or are interrupted.*restarted/)).toBeOnTheScreen();
});

test('keeps the attempt available after an interrupted run', async () => {
  await renderScreen('DailyIntro', DailyIntroScreen, { seenSeeds: [`daily:${TODAY}`] });

  expect(screen.getByRole('heading', { name: 'Your attempt is still open' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('shows the restart terms after the runner closes on a board that was shown', async () => {
  const { services } = await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Play' }));
  jest.useFakeTimers();
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(await screen.findByRole('button', { name: 'Begin' }));
  for (let second = 0; second < PLAY_DURATION_SECONDS; second += 1) {
    await flushPromises();
    await act(() => jest.advanceTimersByTime(1000));
  }

  await act(() => services.lifecycle.emitInterruption('background'));
  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('heading', { name: 'Your attempt is still open' })).toBeOnTheScreen();
});

test('offers only practice after the first attempt', async () => {
  await renderIntroAfterRun({ dailyDate: TODAY });

  expect(screen.getByRole('button', { name: 'Begin practice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Begin' })).toBeNull();
});

test('offers the attempt again after the server rejects the run', async () => {
  await renderIntroAfterRun({ dailyDate: TODAY, status: 'rejected' });

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('lists seven dailies', async () => {
  await renderScreen('DailyIntro', DailyIntroScreen);

  expect(screen.getAllByLabelText(/: Not played$/)).toHaveLength(7);
});

test('opens the result of an earlier daily from its score', async () => {
  const { navigation } = await renderIntroAfterRun({
    dailyDate: '2027-03-11',
    reactionTimesMs: [210, 250, 190, 300, 230],
  });

  await userEvent.press(screen.getByRole('button', { name: '11 Mar, Reaction Time: 230 ms' }));

  expect(navigation.getCurrentRoute().name).toBe('Result');
});
