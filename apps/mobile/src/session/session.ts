import { openDatabase } from '../database/open-database';
import { createQueryClient } from '../queries/query-client';
import type { Services } from '../services/services';
import { IdentityManager } from '../sync/identity-manager';
import { RequestGate } from '../sync/request-gate';
import type { SyncContext } from '../sync/sync-context';
import { SyncQueue } from '../sync/sync-queue';
import { subscribeToSyncTriggers } from '../sync/sync-triggers';
import { DataDeletion } from './data-deletion';
import { createSettingsStore } from './settings-store';

/** The app's state from launch until "Delete all my data". */
export interface Session extends SyncContext {
  syncQueue: SyncQueue;
  deletion: DataDeletion;
  close: () => Promise<void>;
}

/** Rejects if the database cannot be opened. After `onDeleted`, close this session and create another. */
export async function createSession(services: Services, onDeleted: () => void): Promise<Session> {
  const database = await openDatabase(services.databaseFile);
  const settings = await createSettingsStore(database).catch(async (error: unknown) => {
    await database.destroy();
    throw error;
  });
  const queryClient = createQueryClient(services.errorReporter);
  const gate = new RequestGate();
  const identity = new IdentityManager(services, settings, gate);
  const context = { services, database, queryClient, settings, gate, identity };
  const syncQueue = new SyncQueue(context);
  const deletion = new DataDeletion(context, syncQueue, onDeleted);
  const unsubscribeFromTriggers = subscribeToSyncTriggers(context, syncQueue);

  if (settings.getState().phase === 'deleting') {
    void deletion.deleteAllData();
  }

  async function closeSession(): Promise<void> {
    unsubscribeFromTriggers();
    syncQueue.stopSync();
    gate.cancelTimers();
    void identity.suspendRequests();
    queryClient.clear();
    await database.destroy();
  }

  return { ...context, syncQueue, deletion, close: closeSession };
}
