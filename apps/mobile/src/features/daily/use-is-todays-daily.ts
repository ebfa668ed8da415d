import { getDailyChallenge } from '@benchmark/engine';
import type { RunSummary } from '../../database/stored-run';
import { useCurrentDate } from '../../services/use-current-date';

/** True if `run`, a first attempt or practice, was played on the current UTC date's daily board. */
export function useIsTodaysDaily(run: Pick<RunSummary, 'dailyDate'>): boolean {
  return run.dailyDate === getDailyChallenge(useCurrentDate()).date;
}
