import { expect, test } from 'vitest';
import { createFreeSeed } from '../../dev/run-request';
import { addDays, createChallengeRun, createReactionRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

async function arrangeChallenge() {
  const [sender, friend] = [await server.createPlayer(), await server.createPlayer('Dickson')];
  const senderRun = createReactionRun(230);
  const challenge = await sender.sendChallenge(senderRun);
  const listResults = async () => (await sender.sendRequest('GET', '/me/challenges')).body[0].results;
  return { sender, friend, senderRun, challenge, listResults };
}

test("shows the sender the friend's result", async () => {
  const { friend, challenge, listResults } = await arrangeChallenge();
  const run = createChallengeRun(challenge, 210);

  await friend.submitRun(run);

  expect(await listResults()).toEqual([
    { runId: run.id, displayName: 'Dickson', score: 210, verifiedAt: '2027-01-14T12:00:00.000Z' },
  ]);
});

test('does not rank a challenge run', async () => {
  const { friend, challenge } = await arrangeChallenge();

  await friend.submitRun(createChallengeRun(challenge, 210));

  expect(await friend.listScores('reaction')).toEqual([230]);
});

test("keeps the friend's first completed run", async () => {
  const { friend, challenge, listResults } = await arrangeChallenge();
  await friend.submitRun(createChallengeRun(challenge, 250));

  const result = await friend.submitRun(createChallengeRun(challenge, 200));

  expect(result.rejectReason).toBe('challenge already played');
  expect(await listResults()).toMatchObject([{ score: 250 }]);
});

test("rejects a run on the sender's own link as practice", async () => {
  const { sender, challenge } = await arrangeChallenge();

  expect((await sender.submitRun(createChallengeRun(challenge, 200))).rejectReason).toBe('practice run');
});

test.each([
  ['a board that was already seen', { isRepeatBoard: true }, 'practice run'],
  ['another seed', { seed: createFreeSeed() }, 'board mismatch'],
  ['another test', { test: 'scan' }, 'board mismatch'],
  ['a daily date', { dailyDate: '2027-01-14' }, 'board mismatch'],
])('rejects a challenge run with %s', async (_description, overrides, rejectReason) => {
  const { friend, challenge } = await arrangeChallenge();

  expect((await friend.submitRun(createChallengeRun(challenge, 200, overrides))).rejectReason).toBe(rejectReason);
});

test.each([
  [29, null],
  [31, 'challenge expired'],
])('gives a run started on day %i and synced on day 35 the reject reason %s', async (dayCount, rejectReason) => {
  const { friend, challenge } = await arrangeChallenge();
  server.now = addDays(NOW, 35);

  const result = await friend.submitRun(createChallengeRun(challenge, 200, { startedAt: addDays(NOW, dayCount) }));

  expect(result.rejectReason).toBe(rejectReason);
});

test('verifies a challenge run from a device clock in 2099', async () => {
  const { friend, challenge } = await arrangeChallenge();

  const result = await friend.submitRun(createChallengeRun(challenge, 200, { startedAt: '2099-01-01T00:00:00Z' }));

  expect(result.status).toBe('verified');
});

test('verifies a run by replay alone if its challenge was deleted', async () => {
  const { sender, friend, senderRun, challenge } = await arrangeChallenge();
  await sender.sendRequest('DELETE', `/runs/${senderRun.id}`);

  expect((await friend.submitRun(createChallengeRun(challenge, 200))).status).toBe('verified');
});

test("keeps the friend's run when the sender deletes the identity", async () => {
  const { sender, friend, challenge } = await arrangeChallenge();
  const run = createChallengeRun(challenge, 200);
  await friend.submitRun(run);

  await sender.sendRequest('DELETE', '/identity');

  expect(await server.queryRows('SELECT id FROM runs')).toEqual([{ id: run.id }]);
});

test.each([
  ['the run', (run) => `/runs/${run.id}`],
  ['all data', () => '/me'],
  ['the identity', () => '/identity'],
])("removes the result from the sender's list when the friend deletes %s", async (_description, getPath) => {
  const { friend, challenge, listResults } = await arrangeChallenge();
  const run = createChallengeRun(challenge, 200);
  await friend.submitRun(run);

  await friend.sendRequest('DELETE', getPath(run));

  expect(await listResults()).toEqual([]);
});

test("serves no events and no other player's identity id", async () => {
  const { sender, friend, challenge } = await arrangeChallenge();
  await friend.submitRun(createChallengeRun(challenge, 200));

  const responses = await Promise.all([
    friend.sendRequest('GET', '/leaderboards/reaction'),
    friend.sendRequest('GET', `/challenges/${challenge.id}`),
    friend.sendRequest('GET', `/c/${challenge.id}`),
    sender.sendRequest('GET', '/me/challenges'),
  ]);

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  expect(responses.map((response) => response.text).join()).not.toMatch(
    new RegExp(`${sender.id}|${friend.id}|stimulusOn`),
  );
});
