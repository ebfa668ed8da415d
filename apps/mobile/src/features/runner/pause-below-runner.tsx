import { useNavigationState } from '@react-navigation/native';
import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';

/**
 * A hidden `Activity` also removes its views, which would blank the screen that the runner is fading in over.
 * This delay is longer than that transition and shorter than the countdown.
 */
const PAUSE_DELAY_MS = 1000;

/**
 * The layout of every screen. While the runner covers `routeName`, it unmounts that screen's effects, so that no timer
 * or query commits in a timed interval. `freezeOnBlur` is not enough: it skips the screen just below the top one.
 */
export function PauseBelowRunner({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  const isCovered = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Runner' && routeName !== 'Runner',
  );
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isCovered) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), PAUSE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isCovered]);

  return <Activity mode={isCovered && hasDelayElapsed ? 'hidden' : 'visible'}>{children}</Activity>;
}
