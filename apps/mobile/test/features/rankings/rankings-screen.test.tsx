import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeRun } from '../../../dev/fakes/seed-database';
import { NetworkError } from '../../../src/api/errors';
import { RankingsScreen } from '../../../src/features/rankings/rankings-screen';
import { flushPromises, renderScreen } from '../../support/render';
import { createEntry, createServices } from './leaderboards';

describe('entries', () => {
  test('lists each entry with its rank, name and score', async () => {
    const services = createServices('reaction:all-time', [createEntry({ rank: 1, displayName: 'José', score: 152 })]);

    await renderScreen('Rankings', RankingsScreen, { services });

    expect(screen.getByLabelText('Rank 1, José, 152 ms')).toBeOnTheScreen();
  });

  test('says that it lists each player’s best', async () => {
    const services = createServices('reaction:all-time', [createEntry(), createEntry()]);

    await renderScreen('Rankings', RankingsScreen, { services });

    expect(screen.getByText('Each player’s best · 2 players')).toBeOnTheScreen();
  });

  test('pins the own entry with its exact rank outside the top 100', async () => {
    const ownEntry = createEntry({ rank: 1_234_567, score: 412, isOwn: true });
    const services = createServices('reaction:all-time', [createEntry()], ownEntry);

    await renderScreen('Rankings', RankingsScreen, { services });

    expect(screen.getByLabelText('Rank 1,234,567, You, 412 ms')).toBeOnTheScreen();
  });

  test('marks a restarted daily entry', async () => {
    const entry = createEntry({ test: 'scan', displayName: 'José', score: 7, isRepeatBoard: true });
    const services = createServices('scan:daily', [entry]);

    await renderScreen('Rankings', RankingsScreen, { services, params: { period: 'daily' } });

    expect(screen.getByLabelText('Rank 1, José, 7 targets, restarted')).toBeOnTheScreen();
  });
});

describe('without an own entry', () => {
  test('opens the selected test', async () => {
    const services = createServices('filter:all-time', [createEntry({ test: 'filter' })]);
    const { navigation } = await renderScreen('Rankings', RankingsScreen, { services, params: { test: 'filter' } });

    await fireEvent.press(screen.getByRole('button', { name: 'Take the test' }));

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'TestIntro', params: { test: 'filter' } });
  });

  test('opens the daily from an empty Daily', async () => {
    const { navigation } = await renderScreen('Rankings', RankingsScreen, { params: { period: 'daily' } });

    await fireEvent.press(screen.getByRole('button', { name: 'Play the daily' }));

    expect(navigation.getCurrentRoute().name).toBe('DailyIntro');
  });

  test('offers to sync while a run is queued', async () => {
    const services = createServices('reaction:all-time', [createEntry()]);
    services.apiClient.failures.submitRun = new NetworkError();

    await renderScreen('Rankings', RankingsScreen, {
      services,
      runs: [{ ...createFakeRun(services), status: 'local' }],
    });

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });
});

describe('fetching', () => {
  async function renderThenChangeLeader() {
    const services = createServices('reaction:all-time', [createEntry({ displayName: 'Earlier' })]);
    const view = await renderScreen('Rankings', RankingsScreen, { services });
    services.apiClient.leaderboards = {};
    return view;
  }

  test('shows a skeleton until the first response', async () => {
    const services = createServices('reaction:all-time', []);
    services.apiClient.failures.getLeaderboard = 'hang';

    await renderScreen('Rankings', RankingsScreen, { services });

    expect(screen.getByRole('progressbar', { name: 'Loading rankings' })).toBeOnTheScreen();
  });

  test('refreshes on focus', async () => {
    const { navigation } = await renderThenChangeLeader();

    await act(() => navigation.navigate('Settings'));
    await act(() => navigation.goBack());

    expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
  });

  test('refreshes by pulling', async () => {
    await renderThenChangeLeader();

    await fireEvent.press(screen.getByRole('button', { name: 'Pull to refresh' }));

    expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
  });

  test('shows the time of the cached entries offline', async () => {
    const { services } = await renderThenChangeLeader();

    await act(() => services.network.setConnected(false));

    expect(screen.getByText(/^Updated: Today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('keeps the cached entries offline', async () => {
    const { services } = await renderThenChangeLeader();

    await act(() => services.network.setConnected(false));

    expect(screen.getByText('Earlier')).toBeOnTheScreen();
  });

  test('recovers from "Rankings unavailable" through Try again', async () => {
    const services = createServices('reaction:all-time', [createEntry({ displayName: 'José' })]);
    services.apiClient.failures.getLeaderboard = new NetworkError();
    await renderScreen('Rankings', RankingsScreen, { services });
    await screen.findByText('Rankings unavailable');
    services.apiClient.failures = {};

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await flushPromises();

    expect(screen.getByText('José')).toBeOnTheScreen();
  });
});
