import { RefreshControl } from 'react-native';
import type { Services } from '../../src/services/services';
import { FakeApiClient } from './fake-api-client';
import { FakeDatabaseFile } from './fake-database-file';
import {
  FakeClock,
  FakeLifecycle,
  FakeLinks,
  FakeNetwork,
  FakeRandom,
  FakeScreenWakeLock,
  FakeTokenStore,
} from './fake-device';
import { FakeIdentityClient } from './fake-identity-client';
import {
  FakeClipboard,
  FakeDialogs,
  FakeErrorReporter,
  FakeHaptics,
  FakeSharing,
  FakeSplashScreen,
  FakeToast,
} from './fake-outputs';

/** Spread an instance to replace some of its members. */
export class FakeServices implements Services {
  databaseFile = new FakeDatabaseFile();
  tokenStore = new FakeTokenStore();
  identityClient = new FakeIdentityClient();
  apiClient = new FakeApiClient();
  network = new FakeNetwork();
  lifecycle = new FakeLifecycle();
  clock = new FakeClock();
  random = new FakeRandom();
  toast = new FakeToast();
  haptics = new FakeHaptics();
  sharing = new FakeSharing();
  clipboard = new FakeClipboard();
  dialogs = new FakeDialogs();
  links = new FakeLinks();
  screenWakeLock = new FakeScreenWakeLock();
  errorReporter = new FakeErrorReporter();
  splashScreen = new FakeSplashScreen();
  RefreshControl = RefreshControl;
}
