import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';

/**
 * The layout of every screen. While the runner covers `routeName`, it unmounts that screen's effects, so that no timer
 * or query commits in a timed interval. `freezeOnBlur` is not enough: it spares the screen directly below the top one.
 */
export function PauseBelowRunner({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isRunnerOnTop = useNavigationState((state) => state.routes[state.index]?.name === 'Runner');
  return <Activity mode={isRunnerOnTop && routeName !== 'Runner' ? 'hidden' : 'visible'}>{children}</Activity>;
}
