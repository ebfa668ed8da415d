import { createArray } from '@benchmark/engine';
import { expect, test } from 'vitest';
import { addDays, createDailyRun, createSimulatedDailyRun, createVisualRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

test('daily first attempt only: a better second entry is rejected and Rankings still list 7', async () => {
  const player = await server.createPlayer();
  await player.submitRun(createDailyRun(7));

  const result = await player.submitRun(createDailyRun(9));

  expect(result.rejectReason).toBe('daily already played');
  expect(await player.listScores('visual', 'daily')).toEqual([7]);
});

test('leaves exactly one entry after 20 concurrent daily submissions from one identity', async () => {
  const player = await server.createPlayer();

  const results = await Promise.all(createArray(20, (index) => player.submitRun(createDailyRun(3 + index))));

  expect(results.filter((result) => result.rejectReason === 'daily already played')).toHaveLength(19);
  expect(await player.getLeaderboard('visual', 'daily')).toMatchObject({
    entries: [{ score: results.find((result) => result.status === 'verified').score }],
    playerCount: 1,
  });
});

test.each(['all-time', '7-days'])('ranks a daily entry in the period %s', async (period) => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7)]);

  expect(await player.listScores('visual', period)).toEqual([7]);
});

test('keeps the daily entry in Daily after a better free run', async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7)]);

  await player.submitRun(createVisualRun(9));

  expect(await player.listScores('visual', 'daily')).toEqual([7]);
});

test('lists a restarted entry only in Daily, with its mark', async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7, { isRepeatBoard: true })]);

  expect((await player.getLeaderboard('visual', 'daily')).entries).toMatchObject([{ score: 7, isRepeatBoard: true }]);
  expect(await player.listScores('visual', 'all-time')).toEqual([]);
});

test("has no daily entries for a test that is not today's", async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7)]);

  expect(await player.getLeaderboard('reaction', 'daily')).toEqual({ entries: [], ownEntry: null, playerCount: 0 });
});

test('starts an empty Daily view at 00:00 UTC', async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7)]);

  server.now = new Date('2027-01-15T00:00:00Z');

  expect(await player.listScores('visual', 'daily')).toEqual([]);
});

test('keeps the attempt available after a rejected entry', async () => {
  const [player] = await server.createPlayersWithRuns([createDailyRun(7, { score: 8 })]);

  expect((await player.submitRun(createDailyRun(6))).status).toBe('verified');
});

test('keeps the attempt available after the deletion of a rejected entry', async () => {
  const rejectedRun = createDailyRun(7, { score: 8 });
  const [player] = await server.createPlayersWithRuns([rejectedRun]);

  await player.sendRequest('DELETE', `/runs/${rejectedRun.id}`);

  expect((await player.submitRun(createDailyRun(6))).status).toBe('verified');
});

test.each([
  ['the entry', (run) => `/runs/${run.id}`],
  ['all data', () => '/me'],
])('removes the score but keeps the attempt used after the deletion of %s', async (_description, getPath) => {
  const run = createDailyRun(7);
  const [player] = await server.createPlayersWithRuns([run]);

  await player.sendRequest('DELETE', getPath(run));

  expect((await player.submitRun(createDailyRun(9))).rejectReason).toBe('daily already played');
  expect(await player.listScores('visual', 'daily')).toEqual([]);
});

test('counts a run that ends after midnight for its first date and leaves the next playable', async () => {
  const player = await server.createPlayer();
  server.now = new Date('2027-01-15T00:00:20Z');

  await player.submitRun(createSimulatedDailyRun(new Date('2027-01-14T23:59:50Z')));
  await player.submitRun(createSimulatedDailyRun(server.now));

  expect(await server.queryRows('SELECT daily_date::text AS date FROM runs ORDER BY started_at')).toEqual([
    { date: '2027-01-14' },
    { date: '2027-01-15' },
  ]);
});

test("accepts a late sync without listing it in today's Daily view of the same test", async () => {
  const player = await server.createPlayer();

  const result = await player.submitRun(createSimulatedDailyRun(addDays(NOW, -6)));

  expect(result.status).toBe('verified');
  expect(await player.listScores('visual', 'daily')).toEqual([]);
});

test.each([
  ['2027-01-14T23:55:00.000Z', null],
  ['2027-01-14T23:54:59.999Z', 'invalid daily date'],
])("at %s, gives tomorrow's entry the reject reason %s", async (serverTime, rejectReason) => {
  const player = await server.createPlayer();
  server.now = new Date(serverTime);

  const result = await player.submitRun(createSimulatedDailyRun(new Date('2027-01-15T00:00:01Z')));

  expect(result.rejectReason).toBe(rejectReason);
});

test('keeps the attempt available after an entry that came too early', async () => {
  const tomorrow = addDays(NOW, 1);
  const [player] = await server.createPlayersWithRuns([createSimulatedDailyRun(tomorrow)]);

  server.now = tomorrow;

  expect((await player.submitRun(createSimulatedDailyRun(tomorrow))).status).toBe('verified');
});

test.each([
  ['a start on another UTC date', { startedAt: '2027-01-14T00:30:00+01:00' }, 'invalid daily date'],
  ['a date before 1970', { dailyDate: '0000-01-01', startedAt: '0000-01-01T00:00:00Z' }, 'invalid daily date'],
  ["another date's seed", { seed: 'daily:2027-01-08' }, 'board mismatch'],
  ['another test', { test: 'scan' }, 'board mismatch'],
  ['a challenge id', { challengeId: '23456789' }, 'board mismatch'],
])('rejects a daily entry with %s', async (_description, overrides, rejectReason) => {
  const player = await server.createPlayer();

  expect((await player.submitRun(createDailyRun(7, overrides))).rejectReason).toBe(rejectReason);
});
