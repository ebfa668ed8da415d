import { AppState, Platform } from 'react-native';
import type { Lifecycle } from '../services/services';

export function createLifecycle(): Lifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },

    subscribeToInterruptions(listener) {
      const stateSubscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') {
          listener(state === 'background' ? 'background' : 'focusLost');
        }
      });
      // Android stays 'active' under the notification drawer and emits only 'blur', which iOS does not support.
      const blurSubscription =
        Platform.OS === 'android' ? AppState.addEventListener('blur', () => listener('focusLost')) : null;
      return () => {
        stateSubscription.remove();
        blurSubscription?.remove();
      };
    },
  };
}
