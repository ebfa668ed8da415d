import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { RunRequest } from '../../navigation/routes';
import { LOCAL_QUERY_OPTIONS } from '../../queries/use-local-query';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/session-context';
import { planRun, type RunPlan, type RunStart } from './run-plan';

/** Resolves `request` once, when the runner mounts. Undefined while the database is being read. */
export function useRunPlan(request: RunRequest): RunPlan | undefined {
  const { clock, random } = useServices();
  const { database } = useSession();
  const [start] = useState<RunStart>(() => ({
    id: random.createUuid(),
    date: clock.getCurrentDate(),
    freeSeed: random.createFreeSeed(),
  }));
  // The key has no `LOCAL_QUERY_KEY` prefix, so the run's own writes never resolve it again.
  const queryKey = ['run-plan', start.id];
  return useQuery({ ...LOCAL_QUERY_OPTIONS, queryKey, queryFn: () => planRun(database, request, start) }).data;
}
