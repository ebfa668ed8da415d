import type { TestId } from '@benchmark/engine';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { findBestRun } from '../database/ranked-runs';
import { findRun } from '../database/runs';
import { saveRun } from '../database/save-run';
import type { CompletedRun, RunSummary, StoredRun } from '../database/stored-run';
import { useSession } from '../session/session-context';
import { deleteRun } from '../sync/delete-run';
import { refreshLocalQueries } from './query-client';
import { useLocalQuery } from './use-local-query';

/** The result's `mode` is 'practice' if the run was not the first attempt. After an error, save the same run again. */
export function useSaveRun(): UseMutationResult<RunSummary, Error, CompletedRun> {
  const { services, database, queryClient, settings, syncQueue } = useSession();
  return useMutation({
    mutationFn: (run) => saveRun(database, run),
    async onSuccess({ refreshRateHz }) {
      await settings.saveChanges({ refreshRateHz }).catch(services.errorReporter.reportError);
      await refreshLocalQueries(queryClient);
      syncQueue.requestSync();
    },
  });
}

/** Takes a run id. After an error the run is still stored. */
export function useDeleteRun(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({ mutationFn: (runId) => deleteRun(session, runId) });
}

export function useRun(runId: string): UseQueryResult<StoredRun | null> {
  return useLocalQuery(['run', runId], (database) => findRun(database, runId));
}

export function usePersonalBests(): UseQueryResult<Record<TestId, RunSummary | null>> {
  return useLocalQuery(['personal-bests'], async (database) => ({
    visual: await findBestRun(database, 'visual'),
    overdrive: await findBestRun(database, 'overdrive'),
    reaction: await findBestRun(database, 'reaction'),
    precision: await findBestRun(database, 'precision'),
    filter: await findBestRun(database, 'filter'),
    scan: await findBestRun(database, 'scan'),
  }));
}

/** The personal best among the runs that were stored before `run`. */
export function usePreviousBest({ id, test }: Pick<RunSummary, 'id' | 'test'>): UseQueryResult<RunSummary | null> {
  return useLocalQuery(['previous-best', id], (database) => findBestRun(database, test, id));
}
