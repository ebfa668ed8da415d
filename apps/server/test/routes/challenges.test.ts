import { createArray } from '@benchmark/engine';
import { expect, test } from 'vitest';
import { addDays, createChallengeRun, createReactionRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer({ PUBLIC_URL: 'https://benchmark.example' });

const NOT_FOUND = { status: 404, body: { code: 'not_found' } };

test('creates a challenge that lasts 30 days from a verified run', async () => {
  const sender = await server.createPlayer('Harshita');
  const run = createReactionRun(230);

  const challenge = await sender.sendChallenge(run);

  expect(challenge).toEqual({
    id: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    url: `https://benchmark.example/c/${challenge.id}`,
    test: 'reaction',
    seed: run.seed,
    engineVersion: '1.0.0',
    creatorName: 'Harshita',
    creatorScore: 230,
    isOwn: true,
    createdAt: '2027-01-14T12:00:00.000Z',
    expiresAt: '2027-02-13T12:00:00.000Z',
  });
});

test('returns one challenge for concurrent requests with one run', async () => {
  const sender = await server.createPlayer();
  const run = createReactionRun(230);

  const challenges = await Promise.all(createArray(5, () => sender.sendChallenge(run)));

  expect(challenges).toEqual(Array(5).fill(expect.objectContaining({ id: challenges[0].id, creatorScore: 230 })));
});

test('returns a link that opens when the earlier one has expired', async () => {
  const sender = await server.createPlayer();
  const run = createReactionRun(230);
  await sender.sendChallenge(run);
  server.now = addDays(NOW, 31);

  const challenge = await sender.sendChallenge(run);

  expect((await server.sendRequest('GET', `/challenges/${challenge.id}`)).status).toBe(200);
});

test('keeps the results of an expired challenge when its run is shared again', async () => {
  const sender = await server.createPlayer();
  const run = createReactionRun(230);
  await server.createPlayersWithRuns([createChallengeRun(await sender.sendChallenge(run), 210)]);
  server.now = addDays(NOW, 31);

  await sender.sendChallenge(run);

  expect((await sender.sendRequest('GET', '/me/challenges')).body).toMatchObject([
    { resultCount: 0 },
    { resultCount: 1 },
  ]);
});

test('refuses to create a challenge from a rejected run', async () => {
  const sender = await server.createPlayer();

  expect((await sender.sendChallenge(createReactionRun(230, { score: 200 }))).code).toBe('run_not_verified');
});

test("refuses to create a challenge from another identity's run", async () => {
  const run = createReactionRun(230);
  await server.createPlayersWithRuns([run]);
  const otherPlayer = await server.createPlayer();

  expect(await otherPlayer.sendRequest('POST', '/create-challenge', { runId: run.id })).toMatchObject(NOT_FOUND);
});

test('serves a challenge without a token, by its id in lower case', async () => {
  const challenge = await (await server.createPlayer()).sendChallenge(createReactionRun(230));

  const { body } = await server.sendRequest('GET', `/challenges/${challenge.id.toLowerCase()}`);

  expect(body).toEqual({ ...challenge, isOwn: false });
});

test("serves the sender's current name", async () => {
  const sender = await server.createPlayer('Harshita');
  const challenge = await sender.sendChallenge(createReactionRun(230));

  await sender.sendRequest('PATCH', '/me', { displayName: 'Hancock' });

  expect((await server.sendRequest('GET', `/challenges/${challenge.id}`)).body.creatorName).toBe('Hancock');
});

test.each([
  ['2027-02-13T12:00:00.000Z', 200],
  ['2027-02-13T12:00:00.001Z', 404],
])('expired challenge link: at %s the status is %i', async (serverTime, expectedStatus) => {
  const challenge = await (await server.createPlayer()).sendChallenge(createReactionRun(230));

  server.now = new Date(serverTime);

  expect((await server.sendRequest('GET', `/challenges/${challenge.id}`)).status).toBe(expectedStatus);
});

test.each(['23456789', 'short', 'OOOOOOOO'])('answers 404 for the unknown or malformed id %s', async (id) => {
  expect(await server.sendRequest('GET', `/challenges/${id}`)).toMatchObject(NOT_FOUND);
});

test.each([
  ['its run', (run) => `/runs/${run.id}`],
  ['all data', () => '/me'],
  ['the identity', () => '/identity'],
])('deletes a challenge when its sender deletes %s', async (_description, getPath) => {
  const sender = await server.createPlayer();
  const run = createReactionRun(230);
  const challenge = await sender.sendChallenge(run);

  await sender.sendRequest('DELETE', getPath(run));

  expect(await server.sendRequest('GET', `/challenges/${challenge.id}`)).toMatchObject(NOT_FOUND);
});

test("lists only the caller's challenges, newest first", async () => {
  const [sender, otherSender] = [await server.createPlayer(), await server.createPlayer()];
  await otherSender.sendChallenge(createReactionRun(200));
  await sender.sendChallenge(createReactionRun(210));
  server.now = addDays(NOW, 1);
  await sender.sendChallenge(createReactionRun(220));

  const { body } = await sender.sendRequest('GET', '/me/challenges');

  expect(body).toMatchObject([
    { creatorScore: 220, resultCount: 0, results: [] },
    { creatorScore: 210, resultCount: 0, results: [] },
  ]);
});

test('lists the newest 50 results of a challenge and counts all of them', async () => {
  const sender = await server.createPlayer();
  const challenge = await sender.sendChallenge(createReactionRun(230));
  for (const index of createArray(52, (friendIndex) => friendIndex)) {
    server.now = new Date(NOW.getTime() + index);
    await server.createPlayersWithRuns([createChallengeRun(challenge, 200 + index)]);
  }

  const [{ resultCount, results }] = (await sender.sendRequest('GET', '/me/challenges')).body;

  expect(resultCount).toBe(52);
  expect(results.map((result) => result.score)).toEqual(createArray(50, (index) => 251 - index));
});
