import type { RejectReason, RunMode, SubmitRunResponse } from '@benchmark/contracts';
import type { Bucket, TestId } from '@benchmark/engine';
import type { Generated, JSONColumnType } from 'kysely';

interface IdentityTable {
  id: string;
  tokenHash: Buffer;
  displayName: string;
  createdAt: Date;
}

/** `events` is omitted, because only `store_run` writes it and nothing serves it. */
interface RunTable {
  id: string;
  identityId: string;
  test: TestId;
  seed: string;
  engineVersion: string;
  mode: RunMode;
  dailyDate: string | null;
  challengeId: string | null;
  isRepeatBoard: boolean;
  status: SubmitRunResponse['status'];
  rejectReason: RejectReason | null;
  score: number | null;
  sortKey: number | null;
  startedAt: Date;
  receivedAt: Date;
  isRanked: Generated<boolean>;
}

interface RunTombstoneTable {
  identityId: string;
  runId: string;
  dailyDate: string | null;
}

interface ChallengeTable {
  id: string;
  runId: string;
  creatorId: string;
  createdAt: Date;
  expiresAt: Date;
}

/** Only the columns that the scheduled job reads; the SQL functions use the others. */
interface LeaderboardEntryTable {
  identityId: string;
  test: TestId;
  expiresAt: Date | null;
}

interface DistributionTable {
  test: TestId;
  buckets: JSONColumnType<Bucket[]>;
  updatedAt: Date;
}

interface RateLimitTable {
  key: string;
  points: number;
  /** Milliseconds since 1970. */
  expire: number;
}

/** Kysely's `CamelCasePlugin` maps these names to the snake_case names in PostgreSQL. */
export interface Schema {
  identities: IdentityTable;
  runs: RunTable;
  runTombstones: RunTombstoneTable;
  challenges: ChallengeTable;
  leaderboardEntries: LeaderboardEntryTable;
  distributions: DistributionTable;
  rateLimits: RateLimitTable;
}
