import { sql } from 'kysely';
import type { Database } from './schema';

const INITIAL_SCHEMA = [
  `create table runs (
    sequence integer primary key autoincrement,
    id text not null unique,
    test text not null,
    seed text not null,
    engineVersion text not null,
    mode text not null,
    dailyDate text,
    challengeId text,
    isRepeatBoard integer not null,
    isRanked integer not null,
    score real not null,
    sortScore real not null,
    startedAt text not null,
    status text not null,
    rejectReason text,
    refreshRateHz real not null,
    droppedFrameCount integer not null
  ) strict`,
  'create index runsByTest on runs (test, sequence)',
  'create index rankedRunsByScore on runs (test, isRanked, sortScore, sequence)',
  'create index rankedRunsBySequence on runs (test, isRanked, sequence)',
  `create table runEvents (
    runId text primary key references runs (id) on delete cascade,
    eventsJson text not null
  ) strict`,
  'create table runCounts (test text primary key, runCount integer not null) strict',
  `create trigger incrementRunCount after insert on runs begin
    insert into runCounts values (new.test, 1) on conflict (test) do update set runCount = runCount + 1;
  end`,
  `create trigger decrementRunCount after delete on runs begin
    update runCounts set runCount = runCount - 1 where test = old.test;
  end`,
  `create table syncQueue (
    position integer primary key autoincrement,
    runId text not null unique references runs (id) on delete cascade
  ) strict`,
  `create table attempts (
    boardId text primary key,
    firstRunId text unique references runs (id) on delete set null
  ) strict`,
  'create table seenBoards (seed text primary key) strict',
  `create table receivedChallenges (
    id text primary key,
    test text not null,
    seed text not null,
    engineVersion text not null,
    senderName text,
    senderScore real,
    expiresAt text not null,
    openedAt text not null
  ) strict`,
  'create index receivedChallengesByOpenedAt on receivedChallenges (openedAt)',
  'create table cachedResponses (key text primary key, bodyJson text not null, fetchedAt text not null) strict',
  'create table settings (name text primary key, valueJson text not null) strict',
];

/** Append only: `user_version` is the number of migrations that a database has applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Kysely's `Migrator` is not used, because its module contains a dynamic `import()` that Metro cannot bundle. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const appliedCount = rows[0]?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${appliedCount}`);
  }
  if (appliedCount === MIGRATIONS.length) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
