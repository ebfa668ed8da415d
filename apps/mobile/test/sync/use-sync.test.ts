import { act } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { NetworkError } from '../../src/api/errors';
import { useIsOnline, usePauseSync, useSyncStatus } from '../../src/sync/use-sync';
import { flushPromises, renderSessionHook } from '../support/render';

function renderSyncStatus(failure: Error | 'hang') {
  const services = new FakeServices();
  services.apiClient.failures.submitRun = failure;
  const runs = [
    createFakeRun(services),
    createFakeRun(services, { mode: 'practice' }),
    { ...createFakeRun(services), status: 'local' as const },
    { ...createFakeRun(services), status: 'pending' as const },
  ];
  return renderSessionHook(useSyncStatus, { services, runs });
}

test('counts local and pending runs as waiting, but not practice', async () => {
  const { result } = await renderSyncStatus(new NetworkError('timeout'));

  expect(result.current).toMatchObject({ waitingCount: 2, isSyncing: false });
});

test('reports a submission in progress', async () => {
  const { result } = await renderSyncStatus('hang');

  expect(result.current.isSyncing).toBe(true);
});

test('retryNow submits without waiting for the backoff', async () => {
  const { result, services } = await renderSyncStatus(new NetworkError('timeout'));
  services.apiClient.failures = {};

  await act(() => result.current.retryNow());
  await flushPromises();

  expect(result.current.waitingCount).toBe(0);
});

test('useIsOnline follows the network', async () => {
  const { result, services } = await renderSessionHook(useIsOnline);

  await act(() => services.network.setConnected(false));
  await flushPromises();

  expect(result.current).toBe(false);
});

test('usePauseSync defers a network change until its caller unmounts', async () => {
  const { unmount, services, session } = await renderSessionHook(usePauseSync);

  services.network.setConnected(false);
  await flushPromises();
  const pausedState = session.gate.store.getState();
  await unmount();
  await flushPromises();

  expect([pausedState.isOnline, session.gate.store.getState().isOnline]).toEqual([true, false]);
});
