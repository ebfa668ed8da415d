import { act } from '@testing-library/react-native';
import { FakeServices } from '../../dev/fakes/fake-services';
import { NetworkError } from '../../src/api/errors';
import { loadSettings } from '../../src/database/settings';
import { useAppPhase, useCompleteOnboarding } from '../../src/session/use-app-phase';
import { useHaptics } from '../../src/session/use-haptics';
import { useSettings, useUpdateDisplayName, useUpdateSettings } from '../../src/session/use-settings';
import { flushPromises, renderSessionHook } from '../support/render';

function useSettingsHooks() {
  return { settings: useSettings(), update: useUpdateSettings(), rename: useUpdateDisplayName() };
}

test('onboarding completes while the server does not answer', async () => {
  const services = new FakeServices();
  services.identityClient.failures.all = 'hang';
  const { result } = await renderSessionHook(() => ({ phase: useAppPhase(), onboarding: useCompleteOnboarding() }), {
    services,
    settings: { phase: 'onboarding', displayName: '' },
  });

  await act(() => result.current.onboarding.mutateAsync('José'));

  expect(result.current.phase).toBe('ready');
});

test('the defaults are the Ocean theme with haptics', async () => {
  const { result } = await renderSessionHook(useSettings);

  expect(result.current).toMatchObject({ themeId: 'ocean', haptics: true, refreshRateHz: null });
});

test('a change is shown and stored', async () => {
  const { result, session } = await renderSessionHook(useSettingsHooks);

  await act(() => result.current.update.mutateAsync({ themeId: 'plum' }));

  expect(result.current.settings.themeId).toBe('plum');
  expect(await loadSettings(session.database)).toMatchObject({ themeId: 'plum' });
});

test('a change that cannot be stored is reverted', async () => {
  const { result, services } = await renderSessionHook(useSettingsHooks);
  services.databaseFile.failingSqlPattern = /^replace/;

  await act(() => result.current.update.mutate({ haptics: false }));
  await flushPromises();

  expect(result.current.update.isError).toBe(true);
  expect(result.current.settings.haptics).toBe(true);
});

test('a name that changes offline syncs on reconnection', async () => {
  const { result, services } = await renderSessionHook(useSettingsHooks);
  services.network.setConnected(false);
  await act(() => result.current.rename.mutateAsync('李明'));

  services.network.setConnected(true);
  await flushPromises();

  expect(services.identityClient.displayName).toBe('李明');
});

test('changing back after a lost response restores the name on the server', async () => {
  const { result, services } = await renderSessionHook(useSettingsHooks);
  jest.spyOn(services.identityClient, 'updateDisplayName').mockImplementationOnce(async (_token, displayName) => {
    services.identityClient.displayName = displayName;
    throw new NetworkError('timeout');
  });

  for (const displayName of ['Second', 'Player4821']) {
    await act(() => result.current.rename.mutateAsync(displayName));
    await flushPromises();
  }

  expect(services.identityClient.displayName).toBe('Player4821');
});

test.each([
  [true, ['tap']],
  [false, []],
])('with haptics set to %s, plays %j', async (haptics, expectedKinds) => {
  const { result, services } = await renderSessionHook(useHaptics, { settings: { haptics } });

  result.current('tap');

  expect(services.haptics.playedKinds).toEqual(expectedKinds);
});
