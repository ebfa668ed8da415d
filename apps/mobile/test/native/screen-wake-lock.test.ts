import { FakeErrorReporter } from '../../dev/fakes/fake-outputs';
import { createScreenWakeLock } from '../../src/native/screen-wake-lock';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => void mockActiveTags.delete(tag),
}));

test('the screen stays on until the last holder releases the lock', () => {
  const wakeLock = createScreenWakeLock(new FakeErrorReporter());
  const releaseFunctions = [wakeLock.acquire(), wakeLock.acquire()];

  const remainingCounts = releaseFunctions.map((releaseLock) => {
    releaseLock();
    return mockActiveTags.size;
  });

  expect(remainingCounts).toEqual([1, 0]);
});
