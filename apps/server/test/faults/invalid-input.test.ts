import { errorResponseSchema } from '@benchmark/contracts';
import { createArray, TEST_IDS } from '@benchmark/engine';
import { beforeAll, describe, expect, test } from 'vitest';
import { startServerProcess } from '../../dev/server-process';
import { createPlayer } from '../support/api-client';
import { addDays, createReactionRun, createSimulatedDailyRun, createSimulatedRun } from '../support/runs';
import { startMainProcess } from '../support/server-processes';
import { setUpDatabase } from '../support/test-database';

const testDatabase = setUpDatabase();
let serverUrl;

beforeAll(async () => {
  const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], { DATABASE_URL: testDatabase.url });
  serverUrl = server.url;
  return () => server.stop();
});

async function sendAsNewPlayer(...parameters) {
  return (await createPlayer(serverUrl)).sendRequest(...parameters);
}

function expectClientError({ status, body }, expectedStatus) {
  expect({ status, isErrorBody: errorResponseSchema.safeParse(body).success }).toEqual({
    status: expectedStatus,
    isErrorBody: true,
  });
}

const BODY_ROUTES = [
  ['PATCH', '/me'],
  ['POST', '/submit-run'],
  ['POST', '/create-challenge'],
];
const BODILESS_ROUTES = [
  ['POST', '/identity'],
  ['DELETE', '/me'],
  ['DELETE', '/identity'],
  ['DELETE', '/runs/00000000-0000-4000-8000-000000000000'],
];

describe.each([...BODY_ROUTES, ...BODILESS_ROUTES])('%s %s', (method, path) => {
  test.each([
    ['truncated', '{"id":"5b1e'],
    ['truncated and deeply nested', '['.repeat(200_000)],
    ['a NUL character', '\0'],
    ['a prototype key', '{"__proto__":{"isAdmin":true}}'],
  ])('answers 400 for a body that is %s', async (_description, body) => {
    expectClientError(await sendAsNewPlayer(method, path, body), 400);
  });

  test('answers 413 for a body over 1 MB', async () => {
    expectClientError(await sendAsNewPlayer(method, path, `"${'a'.repeat(1024 * 1024)}"`), 413);
  });

  test('answers 400 for an unsupported content type', async () => {
    expectClientError(await sendAsNewPlayer(method, path, '<run/>', { 'content-type': 'application/xml' }), 400);
  });
});

describe.each(BODY_ROUTES)('%s %s', (method, path) => {
  test.each([
    ['absent', undefined],
    ['null', 'null'],
    ['an array', '[]'],
    ['a huge number', '1e999'],
    ['deeply nested', `${'['.repeat(200_000)}${']'.repeat(200_000)}`],
    ['deeply nested in a field', `{"runId":${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}}`],
  ])('answers 400 for a body that is %s', async (_description, body) => {
    expectClientError(await sendAsNewPlayer(method, path, body), 400);
  });
});

const EVENT = { t: 0, type: 'tap', x: 0, y: 0, cell: null };

test.each([
  ['id', 'not-a-uuid'],
  ['test', 'chess'],
  ['seed', 'a\0b'],
  ['seed', 'a'.repeat(65)],
  ['engineVersion', '\0'],
  ['mode', 1],
  ['dailyDate', '2027-02-30'],
  ['dailyDate', '+275760-09-13'],
  ['challengeId', '\0'],
  ['isRepeatBoard', 'false'],
  ['score', '230'],
  ['score', 1e308],
  ['startedAt', '2027-13-45T25:61:61Z'],
  ['startedAt', 0],
  ['events', {}],
  ['events', [{ ...EVENT, t: 2 ** 53 }]],
  ['events', [{ ...EVENT, x: 1e308 }]],
  ['events', [{ ...EVENT, cell: 0.5 }]],
  ['events', Array(5001).fill(EVENT)],
  ['events', Array(400_000).fill(0)],
])('POST /submit-run names the invalid field %s (case %#)', async (field, value) => {
  const response = await sendAsNewPlayer('POST', '/submit-run', {
    ...createReactionRun(230),
    [field]: value,
  });

  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(`body/${field}`) } });
});

test.each([
  ['PATCH', '/me', { displayName: 7 }, 'displayName'],
  ['PATCH', '/me', { displayName: 'a'.repeat(201) }, 'displayName'],
  ['POST', '/create-challenge', { runId: '\0' }, 'runId'],
  ['DELETE', '/runs/%00', undefined, 'params/id'],
  ['GET', '/leaderboards/%00', undefined, 'params/test'],
  ['GET', '/leaderboards/reaction?period=%00', undefined, 'querystring/period'],
  ['GET', '/leaderboards/reaction?period=daily&period=daily', undefined, 'querystring/period'],
])('%s %s names its invalid field (case %#)', async (method, path, body, field) => {
  const response = await sendAsNewPlayer(method, path, body);

  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
});

test.each(['ab\0', 'ab\ud800'])('PATCH /me refuses the name %j, which PostgreSQL cannot store', async (displayName) => {
  expectClientError(await sendAsNewPlayer('PATCH', '/me', { displayName }), 400);
});

test.each([
  ['a NUL character', '%00', 404],
  ['an invalid escape', '%zz', 400],
  ['5,000 characters', 'A'.repeat(5000), 400],
])('GET /challenges/:id refuses an id of %s', async (_description, id, expectedStatus) => {
  expectClientError(await sendAsNewPlayer('GET', `/challenges/${id}`), expectedStatus);
});

test('GET /c/:id answers 404 for an id of a NUL character', async () => {
  expect((await sendAsNewPlayer('GET', '/c/%00')).status).toBe(404);
});

test('syncs a week of offline runs, 51 a day, within the default rate limit', async () => {
  const server = await startMainProcess({ DATABASE_URL: testDatabase.url, RATE_LIMIT_REQUESTS_PER_MINUTE: undefined });
  const player = await createPlayer(server.url);
  const runs = createArray(7, (dayCount) => addDays(new Date(), -dayCount)).flatMap((startedAt) => [
    createSimulatedDailyRun(startedAt),
    ...createArray(50, (index) => createSimulatedRun(TEST_IDS[index % TEST_IDS.length], { startedAt })),
  ]);

  const statuses = [];
  for (const run of runs) {
    statuses.push((await player.submitRun(run)).status);
  }

  expect(statuses).toEqual(Array(357).fill('verified'));
});
