import { fireEvent, screen } from '@testing-library/react-native';
import { FakeServices } from '../../../dev/fakes/fake-services';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { HomeScreen } from '../../../src/features/home/home-screen';
import { createServicesWithPlayers } from '../../support/distributions';
import { flushPromises, renderScreen } from '../../support/render';

function createRun(services: FakeServices, score: number) {
  return createFakeRun(services, { reactionTimesMs: Array(5).fill(score) });
}

async function renderWithUnsentRun() {
  const services = new FakeServices();
  services.apiClient.failures.submitRun = new Error('Network request failed');
  return renderScreen('Home', HomeScreen, { services, runs: [{ ...createRun(services, 210), status: 'local' }] });
}

test('shows "Not taken yet" on all six cards for a new player', async () => {
  await renderScreen('Home', HomeScreen);

  expect(screen.getAllByText('Not taken yet')).toHaveLength(6);
});

test('shows the personal best with its percentile', async () => {
  const services = createServicesWithPlayers(100);

  await renderScreen('Home', HomeScreen, { services, runs: [createRun(services, 210), createRun(services, 260)] });

  expect(await screen.findByRole('button', { name: 'Reaction Time, best 210 ms. Ahead of 90%' })).toBeOnTheScreen();
});

test('shows no percentile under 50 players', async () => {
  const services = createServicesWithPlayers(49);

  await renderScreen('Home', HomeScreen, { services, runs: [createRun(services, 210)] });

  expect(await screen.findByText('Not enough players yet')).toBeOnTheScreen();
});

test('shows "Rankings unavailable" when the phone is online and the server is unreachable', async () => {
  const services = new FakeServices();
  services.apiClient.failures.all = new Error('Network request failed');

  await renderScreen('Home', HomeScreen, { services });

  expect(await screen.findByText('Rankings unavailable')).toBeOnTheScreen();
});

test('counts the runs that are waiting to sync', async () => {
  await renderWithUnsentRun();

  expect(await screen.findByText('1 run waiting to sync')).toBeOnTheScreen();
});

test('submits the waiting runs on "Retry now"', async () => {
  const { services } = await renderWithUnsentRun();
  services.apiClient.failures = {};

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry now' }));
  await flushPromises();

  expect(services.apiClient.verifiedRuns.size).toBe(1);
});

test('opens the intro of a pressed test', async () => {
  const { navigation } = await renderScreen('Home', HomeScreen);

  await fireEvent.press(screen.getByRole('button', { name: /^Precision/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'TestIntro', params: { test: 'precision' } });
});
