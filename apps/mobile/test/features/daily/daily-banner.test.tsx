import { act, screen, userEvent } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { DailyBanner } from '../../../src/features/daily/daily-banner';
import { flushPromises, renderScreen } from '../../support/render';

function createServicesAt(time: string) {
  const services = new FakeServices();
  services.clock.currentDate = new Date(time);
  return services;
}

/** Renders the banner at `time`, after a daily run of 230 ms that began at 23:59:50 UTC on 17 March. */
function renderPlayedBanner(time: string) {
  const services = createServicesAt(time);
  const run = createFakeRun(services, {
    dailyDate: '2027-03-17',
    startedAt: '2027-03-17T23:59:50.000Z',
    reactionTimesMs: [210, 250, 190, 300, 230],
  });
  return renderScreen('Home', DailyBanner, { services, runs: [run] });
}

afterEach(() => {
  jest.useRealTimers();
});

test('Play opens the daily intro', async () => {
  const { navigation } = await renderScreen('Home', DailyBanner);

  await userEvent.press(screen.getByRole('button', { name: 'Play' }));

  expect(navigation.getCurrentRoute().name).toBe('DailyIntro');
});

test('offers Play offline', async () => {
  const services = new FakeServices();
  services.network.setConnected(false);

  await renderScreen('Home', DailyBanner, { services });

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('shows the time until the next board', async () => {
  await renderScreen('Home', DailyBanner, { services: createServicesAt('2027-03-14T02:06:18Z') });

  expect(screen.getByText('New board in 21 h 53 min')).toBeOnTheScreen();
});

test.each([
  ['2027-03-13T07:00:00-05:00', 'Filter'],
  ['2027-03-14T08:00:00-04:00', 'Scan'],
  ['2027-03-15T08:00:00-04:00', 'Visual Memory'],
])('keeps the rotation across a daylight saving change: %s is %s', async (time, testName) => {
  await renderScreen('Home', DailyBanner, { services: createServicesAt(time) });

  expect(screen.getByRole('heading', { name: testName })).toBeOnTheScreen();
});

test('shows "Played ✓", the score and "practice" after the first attempt', async () => {
  await renderPlayedBanner('2027-03-17T23:59:59Z');

  expect(screen.getByText('Played ✓ 230 ms · now practice')).toBeOnTheScreen();
});

test('offers the next board after a run that began before midnight and ended after it', async () => {
  await renderPlayedBanner('2027-03-18T00:00:20Z');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('rolls over to Play at 00:00 UTC while it is open', async () => {
  jest.useFakeTimers();
  const { services } = await renderPlayedBanner('2027-03-17T23:59:59Z');

  services.clock.currentDate = new Date('2027-03-18T00:00:00Z');
  await act(() => jest.advanceTimersByTime(1000));
  await flushPromises();

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('rolls over to Play when the app resumes on a later date', async () => {
  const { services } = await renderPlayedBanner('2027-03-17T23:59:00Z');

  services.clock.currentDate = new Date('2027-03-18T07:00:00Z');
  await act(() => services.lifecycle.emitForeground());

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
