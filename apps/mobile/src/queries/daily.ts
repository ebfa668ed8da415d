import { createArray, DAY_MS, getDailyChallenge, type TestId } from '@benchmark/engine';
import type { UseQueryResult } from '@tanstack/react-query';
import { findAttempt, loadAttempts, type Attempt } from '../database/attempts';
import { useLocalQuery } from './use-local-query';

const RECENT_DAILY_COUNT = 7;

export interface RecentDaily {
  date: string;
  test: TestId;
  attempt: Attempt;
}

/** `date` is a UTC date, as YYYY-MM-DD. */
export function useDailyAttempt(date: string): UseQueryResult<Attempt> {
  return useLocalQuery(['daily-attempt', date], (database) => findAttempt(database, date));
}

/** The seven dailies that end with the UTC date `today`, newest first. */
export function useRecentDailies(today: string): UseQueryResult<RecentDaily[]> {
  return useLocalQuery(['recent-dailies', today], async (database) => {
    const dailies = createArray(RECENT_DAILY_COUNT, (dayOffset) =>
      getDailyChallenge(new Date(Date.parse(today) - dayOffset * DAY_MS)),
    );
    const dates = dailies.map((daily) => daily.date);
    const getAttempt = await loadAttempts(database, dates);
    return dailies.map(({ date, test }) => ({ date, test, attempt: getAttempt(date) }));
  });
}
