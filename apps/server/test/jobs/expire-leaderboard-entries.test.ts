import { createArray } from '@benchmark/engine';
import { expect, test } from 'vitest';
import { addDays, createDailyRun, createReactionRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

test('replaces a 7-day entry that is too old with the next best recent run', async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(200, { startedAt: addDays(NOW, -6) })]);
  await player.submitRun(createReactionRun(250));
  server.now = addDays(NOW, 1);

  await server.runMaintenance();

  expect(await player.listScores('reaction', '7-days')).toEqual([250]);
  expect(await player.listScores('reaction', 'all-time')).toEqual([200]);
});

test('lists a new run at once in place of a better one that is too old', async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(200)]);
  server.now = addDays(NOW, 8);

  await player.submitRun(createReactionRun(250, { startedAt: server.now }));

  expect(await player.listScores('reaction', '7-days')).toEqual([250]);
});

test('expires more entries than one batch holds', async () => {
  const [player] = await server.createPlayersWithRuns(createArray(120, () => createReactionRun(200)));
  server.now = addDays(NOW, 7);

  await server.runMaintenance();

  expect(await player.getLeaderboard('reaction', '7-days')).toEqual({ entries: [], ownEntry: null, playerCount: 0 });
});

test('keeps a daily entry until the end of its date', async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7)]);
  server.now = new Date('2027-01-14T23:59:59.999Z');

  await server.runMaintenance();

  expect(await player.listScores('visual', 'daily')).toEqual([7]);
});

test('deletes the entries and counts of a past daily challenge', async () => {
  await server.createPlayersWithRuns([createDailyRun(7, { isRepeatBoard: true })]);
  server.now = new Date('2027-01-15T00:00:00Z');

  await server.runMaintenance();

  const rows = await server.queryRows(
    'SELECT period FROM leaderboard_entries UNION SELECT period FROM leaderboard_counts',
  );
  expect(rows).toEqual([]);
});
