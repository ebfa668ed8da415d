import { createArray, TEST_IDS } from '@benchmark/engine';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { createAuthenticatedClient, createPlayer } from '../support/api-client';
import { createExpectedLeaderboard, rankRuns } from '../support/reference-ranking';
import { createSimulatedRun } from '../support/runs';
import { startMainProcess } from '../support/server-processes';
import { setUpDatabase } from '../support/test-database';

const PLAYER_COUNT = 24;
const RUNS_PER_PLAYER = 12;
const RETRY_DELAY_MS = 50;
const SERVER_APPLICATION_NAME = 'server-under-test';

const testDatabase = setUpDatabase();

beforeEach(() => testDatabase.queryRows('DROP SCHEMA IF EXISTS public, pgboss CASCADE; CREATE SCHEMA public'));

function startServer() {
  return startMainProcess({ DATABASE_URL: testDatabase.url, PGAPPNAME: SERVER_APPLICATION_NAME });
}

/** Every player submits its runs in order and retries each one as the phone does, at the current `burst.serverUrl`. */
async function prepareBurst(serverUrl) {
  const players = await Promise.all(createArray(PLAYER_COUNT, (index) => createPlayer(serverUrl, `Player${index}`)));
  const runs = players.flatMap((player, playerIndex) =>
    createArray(RUNS_PER_PLAYER, (index) => ({
      ...createSimulatedRun(TEST_IDS[index % TEST_IDS.length], { startedAt: new Date().toISOString() }),
      playerId: player.id,
      displayName: `Player${playerIndex}`,
    })),
  );
  const burst = { serverUrl, players, runs, verifiedCount: 0, failures: new Set(), sendRuns };

  async function submitUntilVerified(player, run) {
    const client = createAuthenticatedClient(burst.serverUrl, player.token);
    const response = await client.sendRequest('POST', '/submit-run', run).catch(() => ({ status: 'network error' }));
    if (response.body?.status !== 'verified') {
      burst.failures.add(response.status);
      await setTimeout(RETRY_DELAY_MS);
      await submitUntilVerified(player, run);
    }
  }

  /** Calls `onVerified` with the number of runs verified so far. */
  function sendRuns(onVerified) {
    const sendPlayerRuns = async (player) => {
      for (const run of runs.filter(({ playerId }) => playerId === player.id)) {
        await submitUntilVerified(player, run);
        burst.verifiedCount += 1;
        await onVerified(burst.verifiedCount);
      }
    };
    return Promise.all(players.map(sendPlayerRuns));
  }

  return burst;
}

async function expectExactRankings({ serverUrl, players, runs }) {
  const storedRuns = await testDatabase.queryRows('SELECT id FROM runs');
  expect(storedRuns.map((run) => run.id).sort()).toEqual(runs.map((run) => run.id).sort());
  for (const testId of TEST_IDS) {
    for (const period of ['all-time', '7-days']) {
      const rankedRuns = rankRuns(runs, testId, period, new Date());
      const clients = players.map((player) => createAuthenticatedClient(serverUrl, player.token));
      const leaderboards = await Promise.all(clients.map((client) => client.getLeaderboard(testId, period)));
      expect(leaderboards).toMatchObject(players.map((player) => createExpectedLeaderboard(rankedRuns, player.id)));
    }
  }
}

test('stores each run once with exact ranks when the server is killed during a burst', async () => {
  const server = await startServer();
  const burst = await prepareBurst(server.url);

  await burst.sendRuns(async (verifiedCount) => {
    if (verifiedCount === 100) {
      await server.stop('SIGKILL');
      burst.serverUrl = (await startServer()).url;
    }
  });

  expect(burst.failures).toEqual(new Set(['network error']));
  await expectExactRankings(burst);
});

test('stores each run once with exact ranks when database connections are terminated during a burst', async () => {
  const burst = await prepareBurst((await startServer()).url);

  await burst.sendRuns(async (verifiedCount) => {
    if (verifiedCount % 25 === 0 && verifiedCount <= 200) {
      await testDatabase.queryRows(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
        [SERVER_APPLICATION_NAME],
      );
    }
  });

  expect(burst.failures).toEqual(new Set([503]));
  await expectExactRankings(burst);
});
