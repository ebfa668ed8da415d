import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../session/session-context';
import { createExportFile, type ExportFormat } from './export-file';

/** Opens the share sheet with a file of every stored run. */
export function useExportRuns(): UseMutationResult<void, Error, ExportFormat> {
  const { services, database } = useSession();
  return useMutation({
    mutationFn: async (format) => services.sharing.shareFile(await createExportFile(database, format)),
  });
}
