import { createStore } from 'zustand/vanilla';
import { listQueuedRunIds } from '../database/queued-runs';
import { refreshServerQueries } from '../queries/query-client';
import { reportUnexpectedError } from '../services/report-unexpected-error';
import { isGateOpen } from './request-gate';
import { submitQueuedRun } from './submit-run';
import type { SyncContext } from './sync-context';

/** After the last delay, the queue waits for the next `requestSync`. */
const RETRY_DELAYS_MS = [5_000, 30_000, 5 * 60_000];

/** Ends a pass early, so that an unreachable server does not cost one timeout for every queued run. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Creates the identity, syncs the display name and submits the queued runs, one pass at a time. */
export class SyncQueue {
  readonly store = createStore(() => ({ isSyncing: false }));
  private isRunning = false;
  private isPassRequested = false;
  private isStopped = false;
  private retryIndex = 0;
  private retryTimeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly context: SyncContext) {}

  /** Starts a pass as soon as possible, and restarts the backoff. */
  requestSync(): void {
    this.retryIndex = 0;
    void this.runPasses();
  }

  stopSync(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  restartSync(): void {
    this.isStopped = false;
    this.requestSync();
  }

  private canSync(): boolean {
    const { settings, gate } = this.context;
    return !this.isStopped && settings.getState().phase === 'ready' && isGateOpen(gate.store.getState());
  }

  private async runPasses(): Promise<void> {
    this.isPassRequested = true;
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (this.isPassRequested) {
      await this.context.gate.waitUntilResumed();
      this.isPassRequested = false;
      clearTimeout(this.retryTimeout);
      if (this.canSync()) {
        this.store.setState({ isSyncing: true });
        const isComplete = await this.attemptOperation(() => this.runPass());
        this.store.setState({ isSyncing: false });
        if (!isComplete) {
          this.scheduleRetry();
        }
      }
    }
    this.isRunning = false;
  }

  /** Resolves to true if every run that was queued at its start has a result. */
  private async runPass(): Promise<boolean> {
    const { database, identity, queryClient } = this.context;
    await identity.prepareIdentity();
    const runIds = await listQueuedRunIds(database);
    let submittedCount = 0;
    let consecutiveFailureCount = 0;
    for (const runId of runIds) {
      if (!this.canSync() || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
        break;
      }
      const isSubmitted = await this.attemptOperation(() => submitQueuedRun(this.context, runId).then(() => true));
      submittedCount += Number(isSubmitted);
      consecutiveFailureCount = isSubmitted ? 0 : consecutiveFailureCount + 1;
    }
    if (submittedCount > 0) {
      this.retryIndex = 0;
      void refreshServerQueries(queryClient);
    }
    return submittedCount === runIds.length;
  }

  /** Resolves to false if `operation` rejects. */
  private async attemptOperation(operation: () => Promise<boolean>): Promise<boolean> {
    try {
      return await operation();
    } catch (error) {
      reportUnexpectedError(this.context.services.errorReporter, error);
      return false;
    }
  }

  private scheduleRetry(): void {
    const delayMs = RETRY_DELAYS_MS[this.retryIndex];
    if (delayMs !== undefined && !this.isStopped) {
      this.retryTimeout = setTimeout(() => {
        this.retryIndex += 1;
        void this.runPasses();
      }, delayMs);
    }
  }
}
