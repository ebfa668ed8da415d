import type { Challenge } from '@benchmark/contracts';
import { getDailyChallenge, type TestId } from '@benchmark/engine';
import { simulateReactionRun, simulateRun } from '@benchmark/engine/simulation';
import { openDatabase } from '../../src/database/open-database';
import { markRunPending, saveRunResult } from '../../src/database/queued-runs';
import { saveReceivedChallenge } from '../../src/database/received-challenges';
import { saveRun } from '../../src/database/save-run';
import type { Database } from '../../src/database/schema';
import { insertSeenBoard } from '../../src/database/seen-boards';
import { saveSettings, type Settings } from '../../src/database/settings';
import type { CompletedRun, RunStatus } from '../../src/database/stored-run';
import type { Services } from '../../src/services/services';
import type { FakeServices } from './fake-services';

interface FakeRunOptions extends Partial<Omit<CompletedRun, 'score' | 'events'>> {
  test?: TestId;
  /** The five valid trials of a Reaction Time run. Without it, a plausible player takes the test. */
  reactionTimesMs?: number[];
  /** Varies the plausible player on one board. */
  playerSeed?: string;
}

/** A free Reaction Time run by default. With `dailyDate`, a daily run on that date's board. */
export function createFakeRun(
  { random, clock }: Pick<Services, 'random' | 'clock'>,
  { reactionTimesMs, playerSeed, ...fields }: FakeRunOptions = {},
): CompletedRun {
  const daily = fields.dailyDate ? getDailyChallenge(new Date(fields.dailyDate)) : null;
  const { test = daily?.test ?? 'reaction', seed = daily?.seed ?? random.createFreeSeed() } = fields;
  return {
    id: random.createUuid(),
    mode: daily === null ? 'free' : 'daily',
    dailyDate: null,
    challengeId: null,
    isRepeatBoard: false,
    startedAt: clock.getCurrentDate().toISOString(),
    refreshRateHz: 120,
    droppedFrameCount: 0,
    ...(reactionTimesMs ? simulateReactionRun({ seed, reactionTimesMs }) : simulateRun({ test, seed, playerSeed })),
    ...fields,
  };
}

/** `status` defaults to 'verified'. */
export type SeededRun = CompletedRun & { status?: RunStatus; rejectReason?: string };

export interface DatabaseSeed {
  /** By default onboarding is complete, with the name Player4821. */
  settings?: Partial<Settings>;
  /** Oldest first. */
  runs?: SeededRun[];
  receivedChallenges?: Challenge[];
  seenSeeds?: string[];
}

async function seedRun(database: Database, services: FakeServices, seededRun: SeededRun): Promise<void> {
  const { status = 'verified', rejectReason = null, ...run } = seededRun;
  const savedRun = await saveRun(database, run);
  if (savedRun.mode === 'practice' || status === 'local') {
    return;
  }
  if (status === 'pending') {
    await markRunPending(database, run.id);
    return;
  }
  await saveRunResult(database, savedRun, { status, rejectReason });
  if (status === 'verified') {
    services.apiClient.verifiedRuns.set(run.id, run);
  }
}

/** Fills the database through the app's own write functions. Call it before a session opens. */
export async function seedDatabase(services: FakeServices, seed: DatabaseSeed = {}): Promise<void> {
  const database = await openDatabase(services.databaseFile);
  await saveSettings(database, { phase: 'ready', displayName: 'Player4821', ...seed.settings });
  for (const challenge of seed.receivedChallenges ?? []) {
    await saveReceivedChallenge(database, challenge, new Date(challenge.createdAt));
  }
  for (const run of seed.runs ?? []) {
    await seedRun(database, services, run);
  }
  for (const seenSeed of seed.seenSeeds ?? []) {
    await insertSeenBoard(database, seenSeed);
  }
  await database.destroy();
}
