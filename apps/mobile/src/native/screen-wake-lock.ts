import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ErrorReporter, ScreenWakeLock } from '../services/services';

export function createScreenWakeLock(errorReporter: ErrorReporter): ScreenWakeLock {
  let acquisitionCount = 0;
  return {
    acquire() {
      // Each holder has its own tag, because on Retake the next runner mounts before the previous one unmounts.
      const tag = `wake-lock-${++acquisitionCount}`;
      activateKeepAwakeAsync(tag).catch(errorReporter.reportError);
      return () => {
        deactivateKeepAwake(tag).catch(errorReporter.reportError);
      };
    },
  };
}
