import { deleteStoredRun, deleteUnsentRun, findRunSummary } from '../database/runs';
import { refreshLocalQueries, refreshServerQueries } from '../queries/query-client';
import type { SyncContext } from './sync-context';

/** A run that was never sent is deleted at once. Any other stays on the phone until the server confirms. */
export async function deleteRun(context: SyncContext, runId: string): Promise<void> {
  const { services, database, queryClient, identity } = context;
  await deleteUnsentRun(database, runId);
  if ((await findRunSummary(database, runId)) !== null) {
    await identity.sendAuthorizedRequest((token) => services.apiClient.deleteRun(token, runId));
    await deleteStoredRun(database, runId);
    void refreshServerQueries(queryClient);
  }
  await refreshLocalQueries(queryClient);
}
