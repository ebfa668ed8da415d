import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Palette } from '../theme/palettes';
import { usePalette } from '../theme/use-palette';
import { LinkHandler } from './link-handler';
import { LINKING } from './linking';
import { RootNavigator } from './root-navigator';
import type { RootStackParams } from './routes';

export interface AppNavigationProps {
  /** The stack to start with, instead of the first screen. */
  initialState?: InitialState;
}

function createNavigationTheme({ isDark, background, text, border }: Palette): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background, text, border } };
}

export function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={createNavigationTheme(palette)}
      initialState={initialState}
    >
      <RootNavigator />
      <LinkHandler navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
