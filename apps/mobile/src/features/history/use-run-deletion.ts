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
  const { dialogs, toast } = useServices();
  const { mutateAsync, isPending, isError } = useDeleteRun();

  // The player can leave the screen before the server responds, so both outcomes check the focus.
  async function deleteRun(): Promise<void> {
    try {
      await mutateAsync(runId);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch {
      if (!navigation.isFocused()) {
        toast.show('Couldn’t delete the run');
      }
    }
  }

  async function confirmDeletion(run: RunSummary): Promise<void> {
    const message = `${getConsequences(run)} This can’t be undone.`;
    if (await dialogs.confirm({ title: 'Delete this run?', message, confirmLabel: 'Delete' })) {
      await deleteRun();
    }
  }

  return {
    confirmDeletion: (run) => void confirmDeletion(run),
    retryDeletion: () => void deleteRun(),
    isDeleting: isPending,
    hasFailed: isError,
  };
}
