import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { RefreshControl } from 'react-native';
import { createHttpApiClient, createHttpIdentityClient } from '../api/http-clients';
import { createRandom } from '../services/create-random';
import type { Services } from '../services/services';
import { parseBuildSettings } from './build-settings';
import { createDatabaseFile } from './database-file';
import { createDialogs } from './dialogs';
import { createErrorReporter } from './error-reporter';
import { createHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createScreenWakeLock } from './screen-wake-lock';
import { createSharing } from './sharing';
import { createToast } from './toast';
import { createTokenStore } from './token-store';

/** Call once, before the first render: it also keeps the splash screen visible until `splashScreen.hide`. */
export function createNativeServices(): Services {
  const { serverUrl, sentryDsn, release } = parseBuildSettings(Constants.expoConfig);
  const errorReporter = createErrorReporter({ dsn: sentryDsn, release });
  const lifecycle = createLifecycle();
  SplashScreen.preventAutoHideAsync().catch(errorReporter.reportError);
  return {
    databaseFile: createDatabaseFile(),
    tokenStore: createTokenStore(),
    identityClient: createHttpIdentityClient(serverUrl),
    apiClient: createHttpApiClient(serverUrl),
    network: createNetwork(lifecycle, errorReporter),
    lifecycle,
    clock: { getCurrentDate: () => new Date() },
    random: createRandom(Crypto),
    toast: createToast(),
    haptics: createHaptics(errorReporter),
    sharing: createSharing(errorReporter),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    dialogs: createDialogs(),
    links: createLinks(),
    screenWakeLock: createScreenWakeLock(errorReporter),
    errorReporter,
    splashScreen: { hide: SplashScreen.hide },
    RefreshControl,
  };
}
