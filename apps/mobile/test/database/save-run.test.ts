import type { FakeServices } from '../../dev/fakes/fake-services';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { findAttempt } from '../../src/database/attempts';
import { listQueuedRunIds, saveRunResult } from '../../src/database/queued-runs';
import { countRuns, deleteStoredRun, findRun } from '../../src/database/runs';
import { saveRun } from '../../src/database/save-run';
import type { Database } from '../../src/database/schema';
import { isSeenBoard } from '../../src/database/seen-boards';
import { openEmptyDatabase } from '../support/database';

const DATE = '2027-03-14';
const CHALLENGE_FIELDS = { mode: 'challenge', challengeId: 'K7M2QX9P', seed: 'c'.repeat(32) } as const;

let services: FakeServices;
let database: Database;

beforeEach(async () => {
  ({ services, database } = await openEmptyDatabase());
});

function saveFakeRun(options = {}) {
  return saveRun(database, createFakeRun(services, options));
}

test('stores a run with its events', async () => {
  const run = createFakeRun(services, { test: 'precision', isRepeatBoard: true });

  await saveRun(database, run);

  expect(await findRun(database, run.id)).toEqual({
    ...run,
    higherIsBetter: false,
    status: 'local',
    rejectReason: null,
  });
});

test('marks the board as seen', async () => {
  const { seed } = await saveFakeRun();

  expect(await isSeenBoard(database, seed)).toBe(true);
});

test('stores a run that is saved twice once', async () => {
  const run = createFakeRun(services, { dailyDate: DATE });

  const savedRuns = await Promise.all([saveRun(database, run), saveRun(database, run)]);

  expect(savedRuns.map(({ mode }) => mode)).toEqual(['daily', 'daily']);
  expect(await countRuns(database, [run.test])).toBe(1);
});

test('refuses a score that the events do not reproduce', async () => {
  const run = createFakeRun(services, { reactionTimesMs: [210, 250, 190, 300, 230] });

  await expect(saveRun(database, { ...run, score: 231 })).rejects.toThrow('not reproducible');
});

test('refuses a run that the schema of the server would refuse', async () => {
  await expect(saveFakeRun({ startedAt: 'yesterday' })).rejects.toThrow('startedAt');
});

test.each(['runEvents', 'attempts', 'syncQueue'])('stores nothing if the write to %s fails', async (table) => {
  const run = createFakeRun(services, { dailyDate: DATE });
  services.databaseFile.failingSqlPattern = new RegExp(`^insert into "${table}"`);

  await expect(saveRun(database, run)).rejects.toThrow('disk is full');

  expect(await countRuns(database, [run.test])).toBe(0);
  expect(await findAttempt(database, DATE)).toEqual({ status: 'none' });
});

describe('the daily attempt', () => {
  test('is the first completed run, and the second is unqueued practice', async () => {
    const firstRun = await saveFakeRun({ dailyDate: DATE });

    const secondRun = await saveFakeRun({ dailyDate: DATE, playerSeed: 'second' });

    expect(secondRun.mode).toBe('practice');
    expect(await findAttempt(database, DATE)).toEqual({ status: 'played', run: firstRun });
    expect(await listQueuedRunIds(database)).toEqual([firstRun.id]);
  });

  test('is still available after a quit, as a repeat board', async () => {
    expect(await saveFakeRun({ dailyDate: DATE, isRepeatBoard: true })).toMatchObject({ mode: 'daily' });
  });

  test('is separate for each date', async () => {
    await saveFakeRun({ dailyDate: DATE });

    expect(await saveFakeRun({ dailyDate: '2027-03-15' })).toMatchObject({ mode: 'daily' });
  });

  test('stays used after its run is deleted', async () => {
    const { id } = await saveFakeRun({ dailyDate: DATE });

    await deleteStoredRun(database, id);

    expect(await findAttempt(database, DATE)).toEqual({ status: 'deleted' });
    expect(await saveFakeRun({ dailyDate: DATE })).toMatchObject({ mode: 'practice' });
  });

  test.each([
    ['invalid daily date', 'none'],
    ['daily already played', 'played'],
  ])('after a rejection as "%s" is %s', async (rejectReason, expectedStatus) => {
    const run = await saveFakeRun({ dailyDate: DATE });

    await saveRunResult(database, run, { status: 'rejected', rejectReason });

    expect(await findAttempt(database, DATE)).toMatchObject({ status: expectedStatus });
  });
});

describe('the attempt at a challenge', () => {
  test('is the first completed run, and the second is practice', async () => {
    const firstRun = await saveFakeRun(CHALLENGE_FIELDS);

    const secondRun = await saveFakeRun(CHALLENGE_FIELDS);

    expect(secondRun.mode).toBe('practice');
    expect(await findAttempt(database, 'K7M2QX9P')).toEqual({ status: 'played', run: firstRun });
  });

  test('is not made by a run on a board that the player has seen', async () => {
    const run = await saveFakeRun({ ...CHALLENGE_FIELDS, isRepeatBoard: true });

    expect(run.mode).toBe('practice');
    expect(await findAttempt(database, 'K7M2QX9P')).toEqual({ status: 'none' });
  });
});
