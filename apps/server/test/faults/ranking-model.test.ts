import { LEADERBOARD_PERIODS } from '@benchmark/contracts';
import { createArray, getDailyChallenge } from '@benchmark/engine';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { runMaintenance } from '../../src/jobs/maintenance';
import { createPlayer } from '../support/api-client';
import { createExpectedLeaderboard, rankRuns } from '../support/reference-ranking';
import { addDays, createOverdriveRun, createSimulatedDailyRun, createVisualRun, NOW } from '../support/runs';
import { startProcessWithClock } from '../support/server-processes';
import { setUpDatabase } from '../support/test-database';

const PROCESS_COUNT = 2;
const PLAYER_COUNT = 10;
const ROUND_COUNT = 40;

/** Visual Memory has many ties and negative sort keys; Overdrive spans all count levels. */
const CREATE_RUN_BY_TEST = {
  visual: (level, overrides) => createVisualRun(3 + (level % 5), overrides),
  overdrive: (level, overrides) => createOverdriveRun(100 + level, overrides),
};

const freeRunArbitrary = fc.record({
  type: fc.constant('submitFree'),
  testId: fc.constantFrom('visual', 'overdrive'),
  level: fc.nat(150),
  ageDays: fc.nat(8),
  isRepeatBoard: fc.constantFrom(false, false, false, true),
});
const operationArbitrary = fc.oneof(
  { weight: 10, arbitrary: freeRunArbitrary },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('submitDaily'), isRepeatBoard: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('deleteRun'), runIndex: fc.nat() }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('rename'), displayName: fc.constantFrom('José', '李明') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('deleteData', 'deleteIdentity') }) },
);

/** Players act concurrently, each in its own order, so the expected state does not depend on the interleaving. */
const roundArbitrary = fc.record({
  elapsedDays: fc.constantFrom(0, 0, 0.25, 1),
  operationsByPlayer: fc.tuple(...createArray(PLAYER_COUNT, () => fc.array(operationArbitrary, { maxLength: 3 }))),
});

async function createModelPlayer(serverUrl) {
  const displayName = 'north_star';
  return {
    serverUrl,
    client: await createPlayer(serverUrl, displayName),
    displayName,
    runs: [],
    playedDates: new Set(),
  };
}

async function expectNoContent(player, path) {
  expect((await player.client.sendRequest('DELETE', path)).status).toBe(204);
}

const APPLY_BY_OPERATION_TYPE = {
  async submitFree(player, { testId, level, ageDays, isRepeatBoard }, now) {
    const startedAt = addDays(now, -ageDays).toISOString();
    const run = CREATE_RUN_BY_TEST[testId](level, { startedAt, isRepeatBoard });
    expect((await player.client.submitRun(run)).status).toBe('verified');
    player.runs.push(run);
  },
  async submitDaily(player, { isRepeatBoard }, now) {
    const run = createSimulatedDailyRun(now, { isRepeatBoard });
    const isFirstAttempt = !player.playedDates.has(run.dailyDate);
    expect((await player.client.submitRun(run)).status).toBe(isFirstAttempt ? 'verified' : 'rejected');
    player.playedDates.add(run.dailyDate);
    player.runs.push(...(isFirstAttempt ? [run] : []));
  },
  async deleteRun(player, { runIndex }) {
    const [run] = player.runs.splice(runIndex % player.runs.length, 1);
    await expectNoContent(player, `/runs/${run?.id ?? crypto.randomUUID()}`);
  },
  async rename(player, { displayName }) {
    await player.client.sendRequest('PATCH', '/me', { displayName });
    player.displayName = displayName;
  },
  async deleteData(player) {
    await expectNoContent(player, '/me');
    player.runs = [];
  },
  async deleteIdentity(player) {
    await expectNoContent(player, '/identity');
    Object.assign(player, await createModelPlayer(player.serverUrl));
  },
};

async function applyOperations(player, operations, now) {
  for (const operation of operations) {
    await APPLY_BY_OPERATION_TYPE[operation.type](player, operation, now);
  }
}

async function expectModelRankings(players, caller, now) {
  const runs = players.flatMap(({ client, displayName, runs: playerRuns }) =>
    playerRuns.map((run) => ({ ...run, playerId: client.id, displayName })),
  );
  for (const testId of new Set(['visual', 'overdrive', getDailyChallenge(now).test])) {
    for (const period of LEADERBOARD_PERIODS) {
      const expectedLeaderboard = createExpectedLeaderboard(rankRuns(runs, testId, period, now), caller.id);
      expect(await caller.getLeaderboard(testId, period)).toMatchObject(expectedLeaderboard);
    }
  }
}

describe.each([1, 2, 3])('with seed %i', (seed) => {
  const testDatabase = setUpDatabase();

  test('two processes match an in-memory ranking through interleaved operations and ageing', async () => {
    let now = NOW;
    const servers = await Promise.all(
      createArray(PROCESS_COUNT, () => startProcessWithClock({ DATABASE_URL: testDatabase.url }, now)),
    );
    const players = await Promise.all(
      createArray(PLAYER_COUNT, (index) => createModelPlayer(servers[index % PROCESS_COUNT].url)),
    );
    const rounds = await fc.sample(roundArbitrary, { seed, numRuns: ROUND_COUNT, unbiased: true });

    for (const [roundIndex, { elapsedDays, operationsByPlayer }] of rounds.entries()) {
      now = addDays(now, elapsedDays);
      servers.forEach((server) => server.setTime(now));
      await Promise.all([
        runMaintenance(testDatabase.connection.database, now),
        ...players.map((player, index) => applyOperations(player, operationsByPlayer[index], now)),
      ]);
      await expectModelRankings(players, players[roundIndex % PLAYER_COUNT].client, now);
    }
  });
});
