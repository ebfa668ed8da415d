import { LEADERBOARD_ENTRY_LIMIT } from '@benchmark/contracts';
import { createArray } from '@benchmark/engine';
import { createPrecisionPlayer, playScoredRun } from '@benchmark/engine/simulation';
import { expect, test } from 'vitest';
import { createFreeSeed, createRunRequest } from '../../dev/run-request';
import { addDays, createOverdriveRun, createReactionRun, createVisualRun, NOW } from '../support/runs';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

async function listOwnRanks(players, testId) {
  const leaderboards = await Promise.all(players.map((player) => player.getLeaderboard(testId)));
  return leaderboards.map((leaderboard) => leaderboard.ownEntry.rank);
}

test('lists a verified run in the next read', async () => {
  const player = await server.createPlayer('Harshita');
  const run = createReactionRun(230);
  await player.submitRun(run);

  const leaderboard = await player.getLeaderboard('reaction');

  const entry = {
    runId: run.id,
    test: 'reaction',
    displayName: 'Harshita',
    score: 230,
    verifiedAt: '2027-01-14T12:00:00.000Z',
    rank: 1,
    isOwn: true,
    isRepeatBoard: false,
  };
  expect(leaderboard).toEqual({ entries: [entry], ownEntry: entry, playerCount: 1 });
});

test('serves a caller without a token and no own entry', async () => {
  await server.createPlayersWithRuns([createReactionRun(230)]);

  const { body } = await server.sendRequest('GET', '/leaderboards/reaction');

  expect(body).toMatchObject({ entries: [{ score: 230, isOwn: false }], ownEntry: null, playerCount: 1 });
});

test('gives the scores 9, 8, 8, 7 the ranks 1, 2, 2, 4', async () => {
  const players = await server.createPlayersWithRuns([9, 8, 8, 7].map((score) => createVisualRun(score)));

  const { entries } = await players[0].getLeaderboard('visual');

  expect(entries.map((entry) => entry.rank)).toEqual([1, 2, 2, 4]);
  expect(await listOwnRanks(players, 'visual')).toEqual([1, 2, 2, 4]);
});

test('ranks a Visual Memory score of 0 last', async () => {
  const players = await server.createPlayersWithRuns([createVisualRun(0), createVisualRun(3)]);

  expect(await listOwnRanks(players, 'visual')).toEqual([2, 1]);
});

test('separates Precision scores that differ by 0.01', async () => {
  const runs = [2.85, 2.84].map((errorPercent) => {
    const player = createPrecisionPlayer(errorPercent);
    return createRunRequest(playScoredRun({ test: 'precision', seed: createFreeSeed(), player }), NOW);
  });

  const players = await server.createPlayersWithRuns(runs);

  expect(await listOwnRanks(players, 'precision')).toEqual([2, 1]);
});

test('lists the earlier of two equal runs first', async () => {
  const [laterRun, earlierRun] = [createReactionRun(230), createReactionRun(230, { startedAt: addDays(NOW, -1) })];
  const [player] = await server.createPlayersWithRuns([laterRun, earlierRun]);

  const { entries } = await player.getLeaderboard('reaction');

  expect(entries.map((entry) => entry.runId)).toEqual([earlierRun.id, laterRun.id]);
});

test("lists only each identity's best run", async () => {
  const player = await server.createPlayer();
  for (const scoreMs of [250, 210, 230]) {
    await player.submitRun(createReactionRun(scoreMs));
  }

  expect(await player.getLeaderboard('reaction')).toMatchObject({ entries: [{ score: 210 }], playerCount: 1 });
});

test('lists the top 100 and an own entry below them', async () => {
  const players = await server.createPlayersWithRuns(createArray(105, (index) => createReactionRun(200 + index)));

  const { entries, ownEntry, playerCount } = await players[103].getLeaderboard('reaction');

  expect(entries.map((entry) => entry.score)).toEqual(createArray(LEADERBOARD_ENTRY_LIMIT, (index) => 200 + index));
  expect({ ownEntry, playerCount }).toMatchObject({ ownEntry: { score: 303, rank: 104 }, playerCount: 105 });
});

test('gives exact ranks on both sides of a boundary of the count levels', async () => {
  const scoresMs = [191, 192, 193, 255, 256, 1023, 1024];
  const players = await server.createPlayersWithRuns(scoresMs.map((scoreMs) => createReactionRun(scoreMs)));

  expect(await listOwnRanks(players, 'reaction')).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test('gives exact ranks for scores that span all count levels', async () => {
  const players = await server.createPlayersWithRuns(
    createArray(40, (index) => createOverdriveRun(100 + index * index)),
  );

  expect(await listOwnRanks(players, 'overdrive')).toEqual(createArray(40, (index) => index + 1));
});

test('selects the 7-day view by the start of each run', async () => {
  const player = await server.createPlayer();
  await player.submitRun(createReactionRun(200, { startedAt: '2027-01-07T12:00:00.000Z' }));
  await player.submitRun(createReactionRun(250, { startedAt: '2027-01-07T12:00:00.001Z' }));

  expect(await player.listScores('reaction', '7-days')).toEqual([250]);
  expect(await player.listScores('reaction', 'all-time')).toEqual([200]);
});

test.each([
  ['rejected', { score: 200 }],
  ['repeat-board', { isRepeatBoard: true }],
])('does not rank a %s run', async (_description, overrides) => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(230, overrides)]);

  expect(await player.getLeaderboard('reaction')).toEqual({ entries: [], ownEntry: null, playerCount: 0 });
});

test('shows a new name in the next read', async () => {
  const [player] = await server.createPlayersWithRuns([createReactionRun(230)]);

  await player.sendRequest('PATCH', '/me', { displayName: 'Hancock' });

  expect((await player.getLeaderboard('reaction')).entries[0].displayName).toBe('Hancock');
});
