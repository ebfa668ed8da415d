import { type Leaderboard, type LeaderboardEntry, type LeaderboardPeriod } from '@benchmark/contracts';
import { getDailyChallenge, type TestId } from '@benchmark/engine';
import { sql } from 'kysely';
import type { Database } from './connection';

interface LeaderboardQuery {
  test: TestId;
  /** From `getPeriodKey`. */
  period: string;
  callerId: string | null;
}

export interface LeaderboardRow extends Omit<LeaderboardEntry, 'test' | 'verifiedAt'> {
  verifiedAt: Date;
  /** False for the extra row that holds the caller's own entry. */
  isListed: boolean;
  totalCount: number;
}

/** The value of the `period` column, in which each daily challenge has its own date. */
export function getPeriodKey(period: LeaderboardPeriod, now: Date): string {
  return period === 'daily' ? getDailyChallenge(now).date : period;
}

export function createLeaderboard(test: TestId, rows: LeaderboardRow[]): Leaderboard {
  const leaderboard: Leaderboard = { entries: [], ownEntry: null, playerCount: rows[0]?.totalCount ?? 0 };
  for (const { runId, displayName, score, verifiedAt, rank, isOwn, isRepeatBoard, isListed } of rows) {
    const entry = { runId, test, displayName, score, verifiedAt: verifiedAt.toISOString(), rank, isOwn, isRepeatBoard };
    if (isListed) {
      leaderboard.entries.push(entry);
    } else {
      leaderboard.ownEntry = entry;
    }
  }
  return leaderboard;
}

/** One statement, so the entries, the rank and the player count come from the same snapshot. */
export async function readLeaderboard(database: Database, query: LeaderboardQuery): Promise<Leaderboard> {
  const { rows } = await sql<LeaderboardRow>`
    SELECT * FROM read_leaderboard(${query.test}, ${query.period}, ${query.callerId})
  `.execute(database);
  return createLeaderboard(query.test, rows);
}

/** `transaction` must hold the row lock of each of `identityIds`, and visit tests in the order of `TEST_IDS`. */
export async function updateLeaderboardEntries(
  transaction: Database,
  identityIds: string[],
  test: TestId,
  now: Date,
): Promise<void> {
  await sql`SELECT update_leaderboard_entries(${identityIds}, ${test}, ${now})`.execute(transaction);
}
