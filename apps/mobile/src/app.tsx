import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './features/failure/crash-screen';
import { StorageFailureScreen } from './features/failure/storage-failure-screen';
import { AppNavigation, type AppNavigationProps } from './navigation/app-navigation';
import { LinkQueueProvider } from './navigation/link-queue';
import type { Services } from './services/services';
import { ServicesProvider, useServices } from './services/services-context';
import { SessionProvider } from './session/session-context';
import { useSessionLoader } from './session/use-session-loader';
import { useAppFonts } from './theme/use-app-fonts';

/** SQLite's message for SQLITE_CORRUPT. A file with a damaged page opens, and fails only when that page is read. */
const CORRUPT_DATABASE_MESSAGE = 'database disk image is malformed';

function useHiddenSplashScreen(isContentReady: boolean): void {
  const { splashScreen } = useServices();
  useEffect(() => {
    if (isContentReady) {
      splashScreen.hide();
    }
  }, [isContentReady, splashScreen]);
}

function CrashFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  useHiddenSplashScreen(true);
  const restartApp = (): void => resetErrorBoundary();
  return String(error).includes(CORRUPT_DATABASE_MESSAGE) ? (
    <StorageFailureScreen onRetry={restartApp} />
  ) : (
    <CrashScreen onRestart={restartApp} />
  );
}

function AppContent(navigationProps: AppNavigationProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const loader = useSessionLoader(useServices());
  const isReady = areFontsReady && loader.status !== 'loading';
  useHiddenSplashScreen(isReady);
  if (!isReady) {
    return null;
  }
  if (loader.status === 'failed') {
    return <StorageFailureScreen onRetry={loader.retry} />;
  }
  return (
    <SessionProvider session={loader.session}>
      <AppNavigation {...navigationProps} />
    </SessionProvider>
  );
}

export function App({ services, ...navigationProps }: { services: Services } & AppNavigationProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <NavigationBar style="auto" />
        <LinkQueueProvider>
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={(error) => services.errorReporter.reportError(error)}
          >
            <AppContent {...navigationProps} />
          </ErrorBoundary>
        </LinkQueueProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
