import { DeviceEventEmitter, NativeModules } from 'react-native';
import { FakeLifecycle } from '../../dev/fakes/fake-device';
import { FakeErrorReporter } from '../../dev/fakes/fake-outputs';
import { createNetwork } from '../../src/native/network';
import { flushPromises } from '../support/render';

// The preset replaces only the native module, so these tests run NetInfo's own JavaScript.
const nativeModule = NativeModules.RNCNetInfo;

async function subscribeToNetwork(isConnected: boolean | null) {
  nativeModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  const lifecycle = new FakeLifecycle();
  const listener = jest.fn();
  createNetwork(lifecycle, new FakeErrorReporter()).subscribe(listener);
  await flushPromises();
  return { lifecycle, listener };
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports an initial isConnected of %s as %s', async (isConnected, expected) => {
  const { listener } = await subscribeToNetwork(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('reports a change', async () => {
  const { listener } = await subscribeToNetwork(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports on foreground a change that happened in the background', async () => {
  const { lifecycle, listener } = await subscribeToNetwork(false);
  nativeModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  lifecycle.emitForeground();
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('sends no reachability request to a third party', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));

  await subscribeToNetwork(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
