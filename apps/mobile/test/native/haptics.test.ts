import * as ExpoHaptics from 'expo-haptics';
import { FakeErrorReporter } from '../../dev/fakes/fake-outputs';
import { createHaptics } from '../../src/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['tap', 'impactAsync', ['light']],
  ['selection', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
] as const)('%s calls %s with %j', (kind, functionName, expectedArguments) => {
  createHaptics(new FakeErrorReporter()).play(kind);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});

test('a failure is reported instead of thrown', async () => {
  const errorReporter = new FakeErrorReporter();
  const error = new Error('no vibrator');
  jest.mocked(ExpoHaptics.selectionAsync).mockRejectedValueOnce(error);

  createHaptics(errorReporter).play('selection');
  await Promise.resolve();

  expect(errorReporter.errors).toEqual([error]);
});
