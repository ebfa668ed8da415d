import { submitRunRequestSchema } from '@benchmark/contracts';
import { hasErrorCode, isPermanentError } from '../api/errors';
import { markRunPending, saveRunResult } from '../database/queued-runs';
import { deleteStoredRun, findRun } from '../database/runs';
import { refreshLocalQueries } from '../queries/query-client';
import type { SyncContext } from './sync-context';

/** Sends one queued run and stores its result. On a rejected promise the run is still queued. */
export async function submitQueuedRun(context: SyncContext, runId: string): Promise<void> {
  const { services, database, queryClient, identity } = context;
  const run = await findRun(database, runId);
  if (run === null) {
    return;
  }
  try {
    const result = await identity.sendAuthorizedRequest(async (token) => {
      if (!(await markRunPending(database, runId))) {
        return null;
      }
      await refreshLocalQueries(queryClient);
      // Parsing removes the fields that stay on the phone, such as `refreshRateHz`.
      return services.apiClient.submitRun(token, submitRunRequestSchema.parse(run));
    });
    if (result !== null) {
      await saveRunResult(database, run, result);
    }
  } catch (error) {
    if (hasErrorCode(error, 'run_deleted')) {
      // The player deleted this run, and the server's confirmation was lost or is still in transit.
      await deleteStoredRun(database, runId);
    } else if (isPermanentError(error)) {
      await saveRunResult(database, run, { status: 'rejected', rejectReason: error.message });
    } else {
      throw error;
    }
  }
  await refreshLocalQueries(queryClient);
}
