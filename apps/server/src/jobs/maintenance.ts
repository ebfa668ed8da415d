import type { Database } from '../database/connection';
import { expireLeaderboardEntries } from './expire-leaderboard-entries';
import { refreshDistributions } from './refresh-distributions';

/** rate-limiter-flexible writes `expire` from the system clock. */
async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}

/** Every step is idempotent, so an interrupted run is completed by the next. */
export async function runMaintenance(database: Database, now: Date): Promise<void> {
  await refreshDistributions(database, now);
  await expireLeaderboardEntries(database, now);
  await deleteExpiredRateLimits(database);
}
