import type { LeaderboardPeriod } from '@benchmark/contracts';
import { act } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { NetworkError } from '../../src/api/errors';
import { useLeaderboard } from '../../src/queries/rankings';
import { useDeleteRun, useSaveRun } from '../../src/queries/runs';
import { useUpdateDisplayName } from '../../src/session/use-settings';
import { flushPromises, renderSessionHook } from '../support/render';

let services: FakeServices;

function setPlayerCount(playerCount: number) {
  const leaderboard = { entries: [], ownEntry: null, playerCount };
  services.apiClient.leaderboards = { 'scan:all-time': leaderboard, 'scan:daily': leaderboard };
}

function renderLeaderboard(period: LeaderboardPeriod = 'all-time') {
  return renderSessionHook(() => useLeaderboard('scan', period), { services });
}

/** Fetches the leaderboard on 14 March, then launches the app offline on 20 March. */
async function renderAfterOfflineRelaunch(period: LeaderboardPeriod) {
  const { unmount, session } = await renderLeaderboard(period);
  await unmount();
  await session.close();
  services.network.setConnected(false);
  services.clock.currentDate = new Date('2027-03-20T08:00:00Z');
  return renderLeaderboard(period);
}

beforeEach(() => {
  services = new FakeServices();
  setPlayerCount(7);
});

test('is loading until the first response', async () => {
  services.apiClient.failures.all = 'hang';

  const { result } = await renderLeaderboard();

  expect(result.current).toMatchObject({ data: undefined, isLoading: true, hasFailed: false });
});

test('serves the cached response with its timestamp offline', async () => {
  const { result } = await renderAfterOfflineRelaunch('all-time');

  expect(result.current).toMatchObject({
    data: { playerCount: 7 },
    fetchedAt: new Date('2027-03-14T09:41:00Z'),
    hasFailed: true,
  });
});

test('does not serve the cached daily ranking of an earlier date', async () => {
  const { result } = await renderAfterOfflineRelaunch('daily');

  expect(result.current).toMatchObject({ data: undefined, isLoading: false, hasFailed: true });
});

test('keeps its data when a refetch fails', async () => {
  const { result } = await renderLeaderboard();
  services.apiClient.failures.all = new NetworkError('timeout');

  await act(() => result.current.refetch());

  expect(result.current).toMatchObject({ data: { playerCount: 7 }, hasFailed: true });
});

test('shows a response that cannot be cached', async () => {
  services.databaseFile.failingSqlPattern = /^replace into "cachedResponses"/;

  const { result } = await renderLeaderboard();

  expect(result.current).toMatchObject({ data: { playerCount: 7 }, hasFailed: false });
});

test('fetches on reconnection', async () => {
  services.network.setConnected(false);
  const { result } = await renderLeaderboard();

  services.network.setConnected(true);
  await flushPromises();

  expect(result.current).toMatchObject({ data: { playerCount: 7 }, hasFailed: false });
});

test.each([
  ['a verification', (hooks) => hooks.save.mutateAsync(createFakeRun(services))],
  ['a deletion', (hooks, runId) => hooks.deletion.mutateAsync(runId)],
  ['a rename', (hooks) => hooks.rename.mutateAsync('Second')],
])('fetches again after %s', async (_description, applyChange) => {
  const run = createFakeRun(services);
  const useHooks = () => ({
    leaderboard: useLeaderboard('scan', 'all-time'),
    save: useSaveRun(),
    deletion: useDeleteRun(),
    rename: useUpdateDisplayName(),
  });
  const { result } = await renderSessionHook(useHooks, { services, runs: [run] });
  setPlayerCount(8);

  await act(() => applyChange(result.current, run.id));
  await flushPromises();

  expect(result.current.leaderboard.data?.playerCount).toBe(8);
});

test('a first fetch that began before a verification is replaced', async () => {
  jest.spyOn(services.apiClient, 'getLeaderboard').mockReturnValueOnce(new Promise(() => {}));
  const useHooks = () => ({ leaderboard: useLeaderboard('scan', 'all-time'), save: useSaveRun() });
  const { result } = await renderSessionHook(useHooks, { services });

  await act(() => result.current.save.mutateAsync(createFakeRun(services)));
  await flushPromises();

  expect(result.current.leaderboard.data?.playerCount).toBe(7);
});
