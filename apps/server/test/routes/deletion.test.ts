import { createArray, TEST_IDS } from '@benchmark/engine';
import { expect, test } from 'vitest';
import { createChallengeRun, createDailyRun, createReactionRun, createSimulatedRun } from '../support/runs';
import { dumpTables } from '../support/test-database';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

const GONE = { status: 410, body: { code: 'run_deleted' } };

test('single-run deletion: the run leaves Rankings and the next best run is ranked', async () => {
  const bestRun = createReactionRun(200);
  const [player] = await server.createPlayersWithRuns([bestRun, createReactionRun(220)]);
  await player.submitRun(createReactionRun(250));

  await player.sendRequest('DELETE', `/runs/${bestRun.id}`);

  expect(await player.getLeaderboard('reaction')).toMatchObject({
    entries: [{ score: 220 }, { score: 250 }],
    ownEntry: { score: 250, rank: 2 },
    playerCount: 2,
  });
});

test('answers a repeated deletion with 204', async () => {
  const run = createReactionRun(200);
  const [player] = await server.createPlayersWithRuns([run]);
  await player.sendRequest('DELETE', `/runs/${run.id}`);

  expect((await player.sendRequest('DELETE', `/runs/${run.id}`)).status).toBe(204);
});

test('answers the resubmission of a deleted run with 410', async () => {
  const run = createReactionRun(200);
  const [player] = await server.createPlayersWithRuns([run]);

  await player.sendRequest('DELETE', `/runs/${run.id}`);

  expect(await player.sendRequest('POST', '/submit-run', run)).toMatchObject(GONE);
});

test('answers a submission that arrives after its deletion with 410', async () => {
  const player = await server.createPlayer();
  const run = createReactionRun(200);

  await player.sendRequest('DELETE', `/runs/${run.id}`);

  expect(await player.sendRequest('POST', '/submit-run', run)).toMatchObject(GONE);
});

test('stores no run whose deletion races its submission', async () => {
  const player = await server.createPlayer();
  const runs = createArray(20, (index) => createReactionRun(200 + index));

  await Promise.all(runs.flatMap((run) => [player.submitRun(run), player.sendRequest('DELETE', `/runs/${run.id}`)]));

  expect(await server.queryRows('SELECT id FROM runs')).toEqual([]);
  expect((await player.getLeaderboard('reaction')).entries).toEqual([]);
});

test("does not delete another identity's run", async () => {
  const run = createReactionRun(200);
  const [owner] = await server.createPlayersWithRuns([run]);

  await (await server.createPlayer()).sendRequest('DELETE', `/runs/${run.id}`);

  expect(await server.queryRows('SELECT identity_id FROM runs')).toEqual([{ identity_id: owner.id }]);
});

test("does not let one identity's tombstone block another's submission", async () => {
  const [owner, otherPlayer] = [await server.createPlayer(), await server.createPlayer()];
  const run = createReactionRun(200);

  await otherPlayer.sendRequest('DELETE', `/runs/${run.id}`);

  expect((await owner.submitRun(run)).status).toBe('verified');
});

test.each(['/me', '/identity'])('DELETE %s removes the player from every test', async (path) => {
  const [player, otherPlayer] = [await server.createPlayer(), await server.createPlayer()];
  for (const testId of TEST_IDS) {
    await player.submitRun(createSimulatedRun(testId));
    await otherPlayer.submitRun(createSimulatedRun(testId));
  }

  await player.sendRequest('DELETE', path);

  const leaderboards = await Promise.all(TEST_IDS.map((testId) => otherPlayer.getLeaderboard(testId)));
  expect(leaderboards).toMatchObject(
    Array(6).fill({ entries: [{ isOwn: true }], ownEntry: { rank: 1 }, playerCount: 1 }),
  );
});

test('refuses the token of a deleted identity', async () => {
  const player = await server.createPlayer();

  await player.sendRequest('DELETE', '/identity');

  expect(await player.sendRequest('DELETE', '/identity')).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
});

test('stores no run that races the deletion of its identity', async () => {
  const player = await server.createPlayer();
  const submitRuns = () => createArray(10, () => player.sendRequest('POST', '/submit-run', createReactionRun(200)));

  const responses = await Promise.all([...submitRuns(), player.sendRequest('DELETE', '/identity'), ...submitRuns()]);

  expect(responses.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
  expect(await server.queryRows('SELECT id FROM runs UNION SELECT run_id FROM leaderboard_entries')).toEqual([]);
});

test('delete everything: no table holds the identity id, the name, the token or any run', async () => {
  const [player, friend] = [await server.createPlayer('Scunthorpe'), await server.createPlayer()];
  const receivedChallenge = await friend.sendChallenge(createReactionRun(240));
  const [sentRun, deletedRun] = [createReactionRun(200), createReactionRun(210)];
  const rejectedRun = createReactionRun(220, { score: 1 });
  const runs = [sentRun, deletedRun, rejectedRun, createDailyRun(7), createChallengeRun(receivedChallenge, 230)];
  await Promise.all(runs.map((run) => player.submitRun(run)));
  await friend.submitRun(createChallengeRun(await player.sendChallenge(sentRun), 250));
  await player.sendRequest('DELETE', `/runs/${deletedRun.id}`);
  const [{ hash }] = await server.queryRows(`SELECT encode(token_hash, 'hex') AS hash FROM identities WHERE id = $1`, [
    player.id,
  ]);
  const values = [player.id, 'Scunthorpe', hash, ...runs.map((run) => run.id)];
  const dumpBefore = await dumpTables(server.testDatabase);

  await player.sendRequest('DELETE', '/me');
  await player.sendRequest('DELETE', '/identity');

  const dumpAfter = await dumpTables(server.testDatabase);
  expect(values.filter((value) => dumpBefore.includes(value))).toEqual(values);
  expect([...values, player.token].filter((value) => dumpAfter.includes(value))).toEqual([]);
});
