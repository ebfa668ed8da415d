import type { TestId } from '@benchmark/engine';
import type { Generated, Kysely } from 'kysely';
import type { RunSummary } from './stored-run';

/** SQLite stores a boolean as 0 or 1. */
type SqlBoolean = number;

export interface RunsTable extends Omit<RunSummary, 'isRepeatBoard' | 'higherIsBetter'> {
  /** The order of storage, which a change of the phone's clock cannot affect. */
  sequence: Generated<number>;
  isRepeatBoard: SqlBoolean;
  isRanked: SqlBoolean;
  /** `score`, negated where higher is better, so that the best run of any test sorts first. */
  sortScore: number;
}

export interface ReceivedChallengesTable {
  id: string;
  test: TestId;
  seed: string;
  engineVersion: string;
  senderName: string | null;
  senderScore: number | null;
  expiresAt: string;
  openedAt: string;
}

export interface Tables {
  runs: RunsTable;
  runEvents: { runId: string; eventsJson: string };
  /** Maintained by triggers on `runs`. */
  runCounts: { test: TestId; runCount: number };
  syncQueue: { position: Generated<number>; runId: string };
  /** `boardId` is a daily's date or a challenge's id. `firstRunId` is null after that run is deleted. */
  attempts: { boardId: string; firstRunId: string | null };
  seenBoards: { seed: string };
  receivedChallenges: ReceivedChallengesTable;
  cachedResponses: { key: string; bodyJson: string; fetchedAt: string };
  settings: { name: string; valueJson: string };
}

export type Database = Kysely<Tables>;
