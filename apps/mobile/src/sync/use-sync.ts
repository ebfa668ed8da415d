import { useEffect } from 'react';
import { useStore } from 'zustand';
import { countQueuedRuns } from '../database/queued-runs';
import { useLocalQuery } from '../queries/use-local-query';
import { useSession } from '../session/session-context';

export interface SyncStatus {
  waitingCount: number;
  isSyncing: boolean;
  retryNow: () => void;
}

export function useSyncStatus(): SyncStatus {
  const { syncQueue } = useSession();
  const isSyncing = useStore(syncQueue.store, (state) => state.isSyncing);
  const { data: waitingCount = 0 } = useLocalQuery(['queued-run-count'], countQueuedRuns);
  return { waitingCount, isSyncing, retryNow: () => syncQueue.requestSync() };
}

export function useIsOnline(): boolean {
  return useStore(useSession().gate.store, (state) => state.isOnline !== false);
}

/** While the caller is mounted, no request starts and no response reaches the database or a component. */
export function usePauseSync(): void {
  const { gate } = useSession();
  useEffect(() => gate.pauseRequests(), [gate]);
}
