import NetInfo from '@react-native-community/netinfo';
import type { ErrorReporter, Lifecycle, Network } from '../services/services';

export function createNetwork(lifecycle: Lifecycle, errorReporter: ErrorReporter): Network {
  // By default NetInfo polls a Google address on iOS, which would disclose the player's IP address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      // An unknown state (null) counts as connected, so that the request itself decides.
      const unsubscribeFromState = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
      // iOS does not report a change that happened while the app was suspended.
      const unsubscribeFromForeground = lifecycle.subscribeToForeground(() => {
        NetInfo.refresh().catch(errorReporter.reportError);
      });
      return () => {
        unsubscribeFromState();
        unsubscribeFromForeground();
      };
    },
  };
}
