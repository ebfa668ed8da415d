import type { StoredRun } from '../../database/stored-run';
import { useServices } from '../../services/services-context';
import { formatDailyShareText } from './daily-text';

/** The returned function opens the share sheet, and requires that `run.dailyDate` is set. */
export function useShareDailyResult(run: StoredRun): () => void {
  const { sharing } = useServices();
  return () => sharing.shareText(formatDailyShareText(run));
}
