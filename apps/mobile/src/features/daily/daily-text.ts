import { formatPathGrid, getPathRows, getTimeUntilNextDailyMs } from '@benchmark/engine';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import type { StoredRun } from '../../database/stored-run';
import { formatDailyDate } from '../../text/dates';
import { formatScore } from '../../text/numbers';
import { TEST_DESCRIPTIONS } from '../../text/test-descriptions';

const MINUTES_PER_HOUR = 60;

/** "21 h 53 min", "42 min" or "under 1 min", rounded down. */
export function formatTimeUntilNextDaily(now: Date): string {
  const totalMinutes = millisecondsToMinutes(getTimeUntilNextDailyMs(now));
  if (totalMinutes === 0) {
    return 'under 1 min';
  }
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

function getScoreSuffix(run: StoredRun): string {
  if (run.mode === 'practice') {
    return ' (practice)';
  }
  return run.isRepeatBoard ? ' (restarted)' : '';
}

/** A title line, the score and the path grid. It reveals no cell, side or delay of the board. */
export function formatDailyShareText(run: StoredRun): string {
  if (run.dailyDate === null) {
    throw new TypeError(`run.dailyDate must be a date, received null for run ${run.id}`);
  }
  return [
    `Benchmark daily · ${formatDailyDate(run.dailyDate)} · ${TEST_DESCRIPTIONS[run.test].name}`,
    `${formatScore(run.test, run.score)}${getScoreSuffix(run)}`,
    formatPathGrid(getPathRows(run)),
  ].join('\n');
}
