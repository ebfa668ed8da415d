import { useCallback } from 'react';
import type { HapticKind } from '../services/services';
import { useSession } from './session-context';

/** Returns a stable function that plays a haptic unless the player has turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, settings } = useSession();
  return useCallback(
    (kind) => {
      if (settings.getState().haptics) {
        services.haptics.play(kind);
      }
    },
    [services, settings],
  );
}
