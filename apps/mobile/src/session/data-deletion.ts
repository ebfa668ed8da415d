import { createStore } from 'zustand/vanilla';
import { hasErrorCode, isRequestError } from '../api/errors';
import { reportUnexpectedError } from '../services/report-unexpected-error';
import type { SyncContext } from '../sync/sync-context';
import type { SyncQueue } from '../sync/sync-queue';

export interface DeletionState {
  isDeleting: boolean;
  /** Where the last attempt failed. */
  failure: 'server' | 'storage' | null;
}

/** Deletes the server's rows, then the identity, and only then everything on the phone. Safe to repeat. */
export class DataDeletion {
  readonly store = createStore<DeletionState>(() => ({ isDeleting: false, failure: null }));

  constructor(
    private readonly context: SyncContext,
    private readonly syncQueue: SyncQueue,
    private readonly onDeleted: () => void,
  ) {}

  /** Never rejects: `store` holds the failure. */
  async deleteAllData(): Promise<void> {
    if (this.store.getState().isDeleting) {
      return;
    }
    const { services, identity } = this.context;
    this.store.setState({ isDeleting: true, failure: null });
    try {
      this.syncQueue.stopSync();
      await identity.suspendRequests();
      await this.deleteServerData();
      await this.enterDeletingPhase();
      await this.deleteLocalData();
      this.onDeleted();
    } catch (error) {
      reportUnexpectedError(services.errorReporter, error);
      // In the 'deleting' phase these have no effect, because both require the 'ready' phase.
      identity.resumeRequests();
      this.syncQueue.restartSync();
      this.store.setState({ isDeleting: false, failure: isRequestError(error) ? 'server' : 'storage' });
    }
  }

  private async deleteServerData(): Promise<void> {
    const { services, gate } = this.context;
    const token = await services.tokenStore.read();
    if (token === null) {
      return;
    }
    try {
      await gate.sendRequest(() => services.identityClient.deleteData(token));
      await this.enterDeletingPhase();
      await gate.sendRequest(() => services.identityClient.deleteIdentity(token));
    } catch (error) {
      // A 401 confirms that the identity no longer exists.
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
  }

  /** Persists the phase, so that the next launch completes the deletion. A full disk must not prevent it. */
  private async enterDeletingPhase(): Promise<void> {
    const { services, settings } = this.context;
    if (settings.getState().phase === 'deleting') {
      return;
    }
    try {
      await settings.saveChanges({ phase: 'deleting' });
    } catch (error) {
      services.errorReporter.reportError(error);
      settings.setState({ phase: 'deleting' });
    }
  }

  /** The database goes last, because it holds the phase that resumes an interrupted deletion. */
  private async deleteLocalData(): Promise<void> {
    const { services, database } = this.context;
    await services.sharing.deleteExportedFiles();
    await services.tokenStore.delete();
    await database.destroy();
    await services.databaseFile.delete();
  }
}
