import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/app';
import type { Services } from '../../src/services/services';
import { ServicesProvider, useServices } from '../../src/services/services-context';
import { SessionProvider } from '../../src/session/session-context';
import { useSessionLoader } from '../../src/session/use-session-loader';
import { useAppFonts } from '../../src/theme/use-app-fonts';
import { FakeServices } from '../fakes/fake-services';
import { seedDatabase } from '../fakes/seed-database';
import { LONGEST_DISPLAY_NAME, SAMPLE_DISTRIBUTIONS } from './sample-data';
import type { Scenario } from './scenario';

const Stack = createNativeStackNavigator();

function ElementHost({ element }: { element: ReactElement }): ReactElement | null {
  const areFontsReady = useAppFonts();
  const loader = useSessionLoader(useServices());
  if (!areFontsReady || loader.status !== 'ready') {
    return null;
  }
  return (
    <SessionProvider session={loader.session}>
      <SafeAreaProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Element">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </SessionProvider>
  );
}

/** `overrides` replaces the fakes that a platform can do better, such as pull to refresh. */
export async function createScenarioApp(
  scenario: Scenario,
  hasLongestValues: boolean,
  overrides: Partial<Services> = {},
): Promise<ReactElement> {
  const fakeServices = new FakeServices();
  fakeServices.apiClient.distributions = SAMPLE_DISTRIBUTIONS;
  const { routes, element, settings, ...seed } = scenario.prepare({ services: fakeServices, hasLongestValues });
  const nameSettings = hasLongestValues ? { displayName: LONGEST_DISPLAY_NAME } : {};
  await seedDatabase(fakeServices, { ...seed, settings: { ...nameSettings, ...settings } });

  const services = { ...fakeServices, ...overrides };
  if (element !== undefined) {
    return (
      <ServicesProvider services={services}>
        <ElementHost element={element} />
      </ServicesProvider>
    );
  }
  return <App services={services} initialState={routes && { routes: [{ name: 'Home' }, ...routes] }} />;
}
