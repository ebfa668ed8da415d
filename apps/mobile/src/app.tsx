import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen, StorageFailureScreen } from './features/failure/failure-screens';
import { AppNavigation, type AppNavigationProps } from './navigation/app-navigation';
import { LinkQueueProvider } from './navigation/link-queue';
import type { Services } from './services/services';
import { ServicesProvider, useServices } from './services/services-context';
import { SessionProvider } from './session/session-context';
import { useSessionLoader } from './session/use-session-loader';
import { useAppFonts } from './theme/use-app-fonts';

function useHiddenSplashScreen(isContentReady: boolean): void {
  const { splashScreen } = useServices();
  useEffect(() => {
    if (isContentReady) {
      splashScreen.hide();
    }
  }, [isContentReady, splashScreen]);
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  useHiddenSplashScreen(true);
  return <CrashScreen onRestart={() => resetErrorBoundary()} />;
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
