import { useLinkTo, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLinkQueue } from './link-queue';
import type { RootStackParams } from './routes';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParams>;

/** The navigator has no ChallengeIntro during first launch and during deletion. */
function canOpenLink(navigationRef: NavigationRef): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  if (state === undefined) {
    return false;
  }
  return state.routeNames.includes('ChallengeIntro') && state.routes.every((route) => route.name !== 'Runner');
}

/** Opens the queued link on top of the stack as soon as `canOpenLink` holds. A child of `NavigationContainer`. */
export function LinkHandler({ navigationRef }: { navigationRef: NavigationRef }): null {
  const queue = useLinkQueue();
  const linkTo = useLinkTo();

  useEffect(() => {
    function openQueuedLink(): void {
      const { path } = queue.getState();
      if (path !== null && canOpenLink(navigationRef)) {
        queue.setState({ path: null });
        linkTo(path);
      }
    }
    // The container emits `state` after it mounts and after each change.
    const unsubscribeFromNavigation = navigationRef.addListener('state', openQueuedLink);
    const unsubscribeFromQueue = queue.subscribe(openQueuedLink);
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromQueue();
    };
  }, [linkTo, navigationRef, queue]);

  return null;
}
