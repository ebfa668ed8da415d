import { LEADERBOARD_PERIODS } from '@benchmark/contracts';
import { createArray, getDailyChallenge } from '@benchmark/engine';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createExpectedLeaderboard, rankRuns } from '../support/reference-ranking';
import { addDays, createOverdriveRun, createSimulatedDailyRun, createVisualRun } from '../support/runs';
import { setUpServer } from '../support/test-server';

const PLAYER_COUNT = 10;
const ROUND_COUNT = 40;

const server = setUpServer();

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

async function createModelPlayer() {
  return { client: await server.createPlayer('Hancock'), displayName: 'Hancock', runs: [], playedDates: new Set() };
}

async function expectNoContent(player, path) {
  expect((await player.client.request('DELETE', path)).status).toBe(204);
}

const APPLY_BY_OPERATION_TYPE = {
  async submitFree(player, { testId, level, ageDays, isRepeatBoard }) {
    const startedAt = addDays(server.now, -ageDays).toISOString();
    const run = CREATE_RUN_BY_TEST[testId](level, { startedAt, isRepeatBoard });
    expect((await player.client.submitRun(run)).status).toBe('verified');
    player.runs.push(run);
  },
  async submitDaily(player, { isRepeatBoard }) {
    const run = createSimulatedDailyRun(server.now, { isRepeatBoard });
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
    await player.client.request('PATCH', '/me', { displayName });
    player.displayName = displayName;
  },
  async deleteData(player) {
    await expectNoContent(player, '/me');
    player.runs = [];
  },
  async deleteIdentity(player) {
    await expectNoContent(player, '/identity');
    Object.assign(player, await createModelPlayer());
  },
};

async function applyOperations(player, operations) {
  for (const operation of operations) {
    await APPLY_BY_OPERATION_TYPE[operation.type](player, operation);
  }
}

async function expectModelRankings(players, caller) {
  const runs = players.flatMap(({ client, displayName, runs: playerRuns }) =>
    playerRuns.map((run) => ({ ...run, playerId: client.id, displayName })),
  );
  for (const testId of new Set(['visual', 'overdrive', getDailyChallenge(server.now).test])) {
    for (const period of LEADERBOARD_PERIODS) {
      const expectedLeaderboard = createExpectedLeaderboard(rankRuns(runs, testId, period, server.now), caller.id);
      expect(await caller.getLeaderboard(testId, period)).toMatchObject(expectedLeaderboard);
    }
  }
}

test.each([1, 2, 3])(
  'matches an in-memory ranking through interleaved operations and ageing, seed %i',
  async (seed) => {
    const players = await Promise.all(createArray(PLAYER_COUNT, createModelPlayer));
    const rounds = await fc.sample(roundArbitrary, { seed, numRuns: ROUND_COUNT, unbiased: true });

    for (const [roundIndex, { elapsedDays, operationsByPlayer }] of rounds.entries()) {
      server.now = addDays(server.now, elapsedDays);
      await Promise.all([
        server.runMaintenance(),
        ...players.map((player, index) => applyOperations(player, operationsByPlayer[index])),
      ]);
      await expectModelRankings(players, players[roundIndex % PLAYER_COUNT].client);
    }
  },
);
