import * as SplashScreen from 'expo-splash-screen';
import { createNativeServices } from '../../src/native/native-services';

jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('burnt', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { slug: 'benchmark', version: '1.0.0', extra: { serverUrl: 'https://benchmark.example' } },
}));

test('the API client uses the configured server', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('[]'));

  await createNativeServices().apiClient.getDistributions('secret');

  expect(fetchSpy.mock.lastCall?.[0]).toBe('https://benchmark.example/distributions');
});

test('the splash screen stays until the app hides it', () => {
  createNativeServices();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});
