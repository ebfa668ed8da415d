import type { RunSummary } from '../../database/stored-run';
import { useRootNavigation } from '../../navigation/routes';
import { useDeleteRun } from '../../queries/runs';
import { useServices } from '../../services/services-context';

export interface RunDeletion {
  confirmDeletion: (run: RunSummary) => void;
  retryDeletion: () => void;
  isDeleting: boolean;
  hasFailed: boolean;
}

function getConsequences({ mode, status }: RunSummary): string {
  const removal =
    status === 'local'
      ? 'It is removed from this phone.'
      : 'It is removed from this phone and the rankings, with any challenge made from it.';
  return mode === 'daily' ? `${removal} You won’t get another attempt at that daily.` : removal;
}

/** Deletes the run `runId` after a confirmation, then leaves the current screen. */
export function useRunDeletion(runId: string): RunDeletion {
  const navigation = useRootNavigation();
  const { dialogs } = useServices();
  const { mutate, isPending, isError } = useDeleteRun();

  function deleteRun(): void {
    mutate(runId, { onSuccess: () => navigation.goBack() });
  }

  function confirmDeletion(run: RunSummary): void {
    const message = `${getConsequences(run)} This can’t be undone.`;
    void dialogs.confirm({ title: 'Delete this run?', message, confirmLabel: 'Delete' }).then((isConfirmed) => {
      if (isConfirmed) {
        deleteRun();
      }
    });
  }

  return { confirmDeletion, retryDeletion: deleteRun, isDeleting: isPending, hasFailed: isError };
}
