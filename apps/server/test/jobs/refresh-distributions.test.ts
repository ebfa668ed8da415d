import { calculatePercentile, createArray, TEST_IDS } from '@benchmark/engine';
import { expect, test } from 'vitest';
import { refreshDistributions } from '../../src/jobs/refresh-distributions';
import { addDays, createChallengeRun, createReactionRun, createSimulatedRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

async function getRefreshedDistribution(testId) {
  await server.runMaintenance();
  return (await server.sendRequest('GET', '/distributions')).body.find((distribution) => distribution.test === testId);
}

test('serves six empty distributions without a token before any run', async () => {
  const { body } = await server.sendRequest('GET', '/distributions');

  expect(body).toMatchObject(TEST_IDS.map((testId) => ({ test: testId, buckets: [] })));
});

test.each(TEST_IDS)('gives a %s score an exact bucket', async (testId) => {
  const run = createSimulatedRun(testId);
  await server.createPlayersWithRuns([run]);

  expect(await getRefreshedDistribution(testId)).toEqual({
    test: testId,
    buckets: [{ lo: run.score, hi: run.score, count: 1 }],
    updatedAt: '2027-01-14T12:00:00.000Z',
  });
});

test('gives 210 ms the percentile 90 among the scores 201 to 300 ms', async () => {
  await server.createPlayersWithRuns(createArray(100, (index) => createReactionRun(201 + index)));

  expect(calculatePercentile(await getRefreshedDistribution('reaction'), 210)).toBe(90);
});

test("holds each identity's latest score by start time", async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(260)]);
  await player.submitRun(createReactionRun(200, { startedAt: addDays(NOW, -1) }));

  expect((await getRefreshedDistribution('reaction')).buckets).toEqual([{ lo: 260, hi: 260, count: 1 }]);
});

test('excludes rejected, repeat-board and challenge runs', async () => {
  const challenge = await (await server.createPlayer()).sendChallenge(createReactionRun(230));
  await server.createPlayersWithRuns([
    createReactionRun(200, { score: 199 }),
    createReactionRun(210, { isRepeatBoard: true }),
    createChallengeRun(challenge, 220),
  ]);

  expect((await getRefreshedDistribution('reaction')).buckets).toEqual([{ lo: 230, hi: 230, count: 1 }]);
});

test('removes a deleted score at the next refresh', async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(230)]);
  await server.runMaintenance();

  await player.sendRequest('DELETE', '/me');

  expect((await getRefreshedDistribution('reaction')).buckets).toEqual([]);
});

test('blocks no read or write while its locks are held', async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(230)]);

  const responses = await server.testDatabase.connection.database.transaction().execute(async (transaction) => {
    await refreshDistributions(transaction, NOW);
    return [
      await player.sendRequest('GET', '/distributions'),
      await player.sendRequest('POST', '/submit-run', createReactionRun(200)),
      await player.sendRequest('GET', '/leaderboards/reaction'),
      await player.sendRequest('DELETE', '/identity'),
    ];
  });

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 204]);
});
