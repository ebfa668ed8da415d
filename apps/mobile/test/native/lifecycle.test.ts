import { AppState, Platform } from 'react-native';
import { createLifecycle } from '../../src/native/lifecycle';

let subscriptions: Set<{ type: string; listener: (state?: string) => void }>;

function emitAppStateEvent(type: string, state?: string) {
  subscriptions.forEach((subscription) => subscription.type === type && subscription.listener(state));
}

beforeEach(() => {
  subscriptions = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    const subscription = { type, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  });
});

test.each([
  ['background', [['background']]],
  ['inactive', [['focusLost']]],
  ['active', []],
])('the state %s reports the interruptions %j', (state, expectedCalls) => {
  const listener = jest.fn();
  createLifecycle().subscribeToInterruptions(listener);

  emitAppStateEvent('change', state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('blur is an interruption on Android only', () => {
  const listener = jest.fn();
  createLifecycle().subscribeToInterruptions(listener);

  emitAppStateEvent('blur');

  expect(listener.mock.calls).toEqual(Platform.select({ android: [['focusLost']], ios: [] }));
});

test('only the active state is a return to the foreground', () => {
  const listener = jest.fn();
  createLifecycle().subscribeToForeground(listener);

  ['inactive', 'background', 'active'].forEach((state) => emitAppStateEvent('change', state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes every listener', () => {
  const lifecycle = createLifecycle();

  lifecycle.subscribeToInterruptions(jest.fn())();
  lifecycle.subscribeToForeground(jest.fn())();

  expect(subscriptions.size).toBe(0);
});
