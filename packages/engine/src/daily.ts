import { getElement } from './arrays';
import { TEST_IDS, type TestId } from './types';

export const DAY_MS = 86_400_000;

export interface DailyChallenge {
  /** The UTC date, as YYYY-MM-DD. */
  date: string;
  test: TestId;
  seed: string;
}

export function getDailyChallenge(now: Date): DailyChallenge {
  const date = now.toISOString().slice(0, 'YYYY-MM-DD'.length);
  const dayIndex = Math.floor(now.getTime() / DAY_MS);
  // `dayIndex` is negative before 1970, and so is its remainder.
  const testIndex = ((dayIndex % TEST_IDS.length) + TEST_IDS.length) % TEST_IDS.length;
  return { date, test: getElement(TEST_IDS, testIndex), seed: `daily:${date}` };
}

export function getTimeUntilNextDailyMs(now: Date): number {
  return DAY_MS - (now.getTime() % DAY_MS);
}
