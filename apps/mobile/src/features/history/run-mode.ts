import type { RunSummary } from '../../database/stored-run';
import { formatDailyDate } from '../../text/dates';

type RunModeFields = Pick<RunSummary, 'mode' | 'dailyDate' | 'challengeId' | 'isRepeatBoard'>;

/** The origin of the run's board, for a list row; null for a free run. */
export function getBoardLabel({ dailyDate, challengeId }: RunModeFields): string | null {
  if (dailyDate !== null) {
    return 'Daily';
  }
  return challengeId === null ? null : 'Challenge';
}

export function formatRunMode(run: RunModeFields): string {
  const board = run.dailyDate === null ? getBoardLabel(run) : `Daily, ${formatDailyDate(run.dailyDate)}`;
  if (run.mode === 'practice') {
    return board === null ? 'Practice' : `${board} · practice`;
  }
  if (board === null) {
    return 'Free run';
  }
  return run.isRepeatBoard ? `${board} · restarted` : board;
}
