import { createArray, TEST_IDS } from '@benchmark/engine';
import { simulateLongestRun } from '@benchmark/engine/simulation';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFreeSeed, createRunRequest } from '../../dev/run-request';
import { createReactionRun, createSimulatedRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

test.each(TEST_IDS)('verifies an honest %s run', async (testId) => {
  const player = await server.createPlayer();
  const run = createSimulatedRun(testId);

  expect(await player.submitRun(run)).toEqual({ status: 'verified', score: run.score, rejectReason: null });
});

test.each(TEST_IDS)('verifies the longest legal %s log', async (testId) => {
  const player = await server.createPlayer();
  const run = createRunRequest(simulateLongestRun({ test: testId, seed: createFreeSeed() }), NOW);

  expect((await player.submitRun(run)).status).toBe('verified');
});

test.each(TEST_IDS)('tampered score rejected: a %s score altered by +1 is not reproducible', async (testId) => {
  const player = await server.createPlayer();
  const run = createSimulatedRun(testId);

  const result = await player.submitRun({ ...run, score: run.score + 1 });

  expect(result).toEqual({ status: 'rejected', score: null, rejectReason: 'not reproducible' });
});

test('stores the replayed score instead of the submitted one', async () => {
  const player = await server.createPlayer();

  await player.submitRun(createReactionRun(230, { score: 229.5 }));

  expect(await player.listScores('reaction')).toEqual([230]);
});

test.each([
  ['an incomplete log', (run) => ({ events: run.events.slice(0, 4) }), 'not reproducible'],
  ['a decreasing t', (run) => ({ events: run.events.toReversed() }), 'not reproducible'],
  ['a negative t', (run) => ({ events: run.events.with(0, { ...run.events[0], t: -1 }) }), 'not reproducible'],
  ['an unsupported engine version', () => ({ engineVersion: '0.9.0' }), 'outdated version'],
  ['a practice run', () => ({ mode: 'practice' }), 'practice run'],
  ['a free run with a daily seed', () => ({ seed: 'daily:2027-01-14' }), 'board mismatch'],
  ['a free run with a daily date', () => ({ dailyDate: '2027-01-14' }), 'board mismatch'],
  ['a free run with a challenge id', () => ({ challengeId: '23456789' }), 'board mismatch'],
  ['a daily run without a date', () => ({ mode: 'daily' }), 'board mismatch'],
  ['a challenge run without a challenge id', () => ({ mode: 'challenge' }), 'board mismatch'],
])('rejects %s', async (_description, createChanges, rejectReason) => {
  const player = await server.createPlayer();
  const run = createReactionRun(230);

  const result = await player.submitRun({ ...run, ...createChanges(run) });

  expect(result).toEqual({ status: 'rejected', score: null, rejectReason });
});

test('answers a resubmission with the stored result and keeps one row', async () => {
  const player = await server.createPlayer();
  const run = createReactionRun(230);
  await player.submitRun(run);

  expect(await player.submitRun(run)).toEqual({ status: 'verified', score: 230, rejectReason: null });
  expect(await server.queryRows('SELECT id FROM runs')).toEqual([{ id: run.id }]);
});

test('verifies each of 10 concurrent submissions of one run', async () => {
  const player = await server.createPlayer();
  const run = createReactionRun(230);

  const results = await Promise.all(createArray(10, () => player.submitRun(run)));

  expect(results.map((result) => result.status)).toEqual(Array(10).fill('verified'));
});

test('keeps the stored result when its run id is resubmitted with a better log', async () => {
  const player = await server.createPlayer();
  const run = createReactionRun(230);
  await player.submitRun(run);

  expect((await player.submitRun(createReactionRun(150, { id: run.id }))).score).toBe(230);
});

test("answers 409 for another identity's run id and keeps that run", async () => {
  const run = createReactionRun(230);
  const [owner] = await server.createPlayersWithRuns([run]);
  const otherPlayer = await server.createPlayer();

  const response = await otherPlayer.sendRequest('POST', '/submit-run', createReactionRun(150, { id: run.id }));

  expect(response).toMatchObject({ status: 409, body: { code: 'run_id_conflict' } });
  expect((await owner.getLeaderboard('reaction')).entries).toMatchObject([{ score: 230, isOwn: true }]);
});

test('verifies only one of 10 concurrent free runs with the same seed', async () => {
  const players = await Promise.all(createArray(10, () => server.createPlayer()));
  const run = createReactionRun(230);

  const results = await Promise.all(players.map((player) => player.submitRun({ ...run, id: randomUUID() })));

  expect(results.map((result) => result.rejectReason).sort()).toEqual([null, ...Array(9).fill('seed already used')]);
});

test('does not reserve the seed of a rejected run', async () => {
  const player = await server.createPlayer();
  const run = createReactionRun(230);
  await player.submitRun({ ...run, id: randomUUID(), score: 200 });

  expect((await player.submitRun(run)).status).toBe('verified');
});

test.each([
  ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z'],
  ['1970-01-01T00:00:05Z', '1970-01-01T00:00:05Z'],
  ['2027-01-14T12:30:00+01:00', '2027-01-14T11:30:00Z'],
  ['2099-01-01T00:00:00Z', '2027-01-14T12:00:00Z'],
  ['9999-12-31T23:59:59-23:59', '2027-01-14T12:00:00Z'],
])('verifies a free run from a device clock at %s and stores %s', async (startedAt, expectedStartedAt) => {
  const player = await server.createPlayer();

  await player.submitRun(createReactionRun(230, { startedAt }));

  expect(await server.queryRows('SELECT status, started_at FROM runs')).toEqual([
    { status: 'verified', started_at: new Date(expectedStartedAt) },
  ]);
});

test('stores the events of a verified run', async () => {
  const run = createReactionRun(230);

  await server.createPlayersWithRuns([run]);

  expect(await server.queryRows('SELECT events FROM runs')).toEqual([{ events: run.events }]);
});
