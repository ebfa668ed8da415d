import { refreshServerQueries } from '../queries/query-client';
import type { Unsubscribe } from '../services/services';
import { isGateOpen } from './request-gate';
import type { SyncContext } from './sync-context';
import type { SyncQueue } from './sync-queue';

/** Syncs on launch, reconnection, foreground, the end of a rate limit, the end of onboarding and a rename. */
export function subscribeToSyncTriggers(context: SyncContext, syncQueue: SyncQueue): Unsubscribe {
  const { services, queryClient, settings, gate } = context;

  /** Defers `action` during a run, where a state change would cause a React commit. */
  function runWhenResumed(action: () => void): void {
    void gate.waitUntilResumed().then(action);
  }

  function syncAndRefresh(): void {
    syncQueue.requestSync();
    void refreshServerQueries(queryClient);
  }

  const subscriptions = [
    gate.store.subscribe((state, previousState) => {
      if (isGateOpen(state) && !isGateOpen(previousState)) {
        runWhenResumed(syncAndRefresh);
      }
    }),
    settings.subscribe((state, previousState) => {
      const hasCompletedOnboarding = previousState.phase === 'onboarding' && state.phase === 'ready';
      if (hasCompletedOnboarding || state.displayName !== previousState.displayName) {
        syncAndRefresh();
      }
    }),
    services.network.subscribe((isOnline) => runWhenResumed(() => gate.store.setState({ isOnline }))),
    services.lifecycle.subscribeToForeground(() => runWhenResumed(syncAndRefresh)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
