import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { RootStackParams, ScreenProps } from '../../src/navigation/routes';
import { ServicesProvider } from '../../src/services/services-context';
import { SessionProvider } from '../../src/session/session-context';
import { openSeededSession, type SessionOptions } from './session';

type RouteName = keyof RootStackParams;

const ROUTE_NAMES = `FirstLaunch Home TestIntro DailyIntro Runner Result Rankings History RunDetail Challenges EnterCode
  ChallengeIntro HeadToHead Settings DisplayName ExportRuns TimingCheck Measurement Deletion`.split(/\s+/);

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

async function createWrapper(options: SessionOptions) {
  const { services, session } = await openSeededSession(options);
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        <SessionProvider session={session}>{children}</SessionProvider>
      </ServicesProvider>
    );
  }
  return { services, session, wrapper: Wrapper };
}

/** Lets pending database reads and fake requests finish, and React render their results. Works with fake timers. */
export async function flushPromises() {
  await act(() => new Promise(jest.requireActual('node:timers').setImmediate));
}

export async function renderWithSession(element: ReactElement, options: SessionOptions = {}) {
  const { services, session, wrapper } = await createWrapper(options);
  const view = await render(element, { wrapper });
  await flushPromises();
  return { ...view, services, session };
}

export async function renderSessionHook<Result>(useHook: () => Result, options: SessionOptions = {}) {
  const { services, session, wrapper } = await createWrapper(options);
  const hook = await renderHook(useHook, { wrapper });
  await flushPromises();
  return { ...hook, services, session };
}

/** Renders one screen above Home in a real stack whose other screens are empty. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  Screen: ComponentType<ScreenProps<Name>>,
  { params, ...options }: SessionOptions & { params?: RootStackParams[Name] } = {},
) {
  const navigation = createNavigationContainerRef<RootStackParams>();
  const routes = name === 'Home' ? [{ name }] : [{ name: 'Home' }, { name, params }];
  const view = await renderWithSession(
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTE_NAMES.map((routeName) => (
          <Stack.Screen key={routeName} name={routeName} component={routeName === name ? Screen : EmptyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...view, navigation };
}
