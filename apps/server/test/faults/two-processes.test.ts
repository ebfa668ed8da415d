import { createArray } from '@benchmark/engine';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createApiClient, createAuthenticatedClient, createPlayer } from '../support/api-client';
import { createSimulatedDailyRun } from '../support/runs';
import { startMainProcess } from '../support/server-processes';
import { setUpDatabase } from '../support/test-database';

function startTwoProcesses(testDatabase, environment = {}) {
  return Promise.all(createArray(2, () => startMainProcess({ DATABASE_URL: testDatabase.url, ...environment })));
}

describe('two processes that start at once on an empty database', () => {
  const testDatabase = setUpDatabase();

  test('apply the migration once', async () => {
    await startTwoProcesses(testDatabase);

    expect(await testDatabase.queryRows('SELECT name FROM kysely_migration')).toEqual([{ name: '001-initial-schema' }]);
  });
});

describe('two processes that start while the job is running', () => {
  const testDatabase = setUpDatabase();
  const listJobStates = async () =>
    (await testDatabase.queryRows(`SELECT state FROM pgboss.job WHERE name = 'maintenance' ORDER BY created_on`)).map(
      (job) => job.state,
    );

  test('share one job and one 10-minute schedule', async () => {
    const firstServer = await startMainProcess({ DATABASE_URL: testDatabase.url });
    await expect.poll(listJobStates).toContain('completed');
    await firstServer.stop();
    await testDatabase.queryRows('DELETE FROM pgboss.job');

    // The lock keeps the job active until both processes have tried to add theirs.
    const jobStates = await testDatabase.connection.database.transaction().execute(async (transaction) => {
      await sql`SET LOCAL idle_in_transaction_session_timeout = 0; LOCK TABLE distributions`.execute(transaction);
      await startTwoProcesses(testDatabase);
      await expect.poll(listJobStates).toContain('active');
      return listJobStates();
    });

    expect(jobStates).toEqual(['active']);
    expect(await testDatabase.queryRows('SELECT cron FROM pgboss.schedule')).toEqual([{ cron: '*/10 * * * *' }]);
    await expect.poll(listJobStates).toContain('completed');
  });
});

describe('two processes', () => {
  const testDatabase = setUpDatabase();

  test('share the limit on new identities', async () => {
    const servers = await startTwoProcesses(testDatabase, { RATE_LIMIT_IDENTITIES_PER_HOUR: '5' });
    await testDatabase.queryRows('DELETE FROM rate_limits');

    const requests = createArray(12, (index) =>
      createApiClient(servers[index % 2].url).sendRequest('POST', '/identity'),
    );

    const statuses = (await Promise.all(requests)).map((response) => response.status);
    expect(statuses.sort()).toEqual([...Array(5).fill(200), ...Array(7).fill(429)]);
  });

  test("share the limit on an identity's requests", async () => {
    const servers = await startTwoProcesses(testDatabase, { RATE_LIMIT_REQUESTS_PER_MINUTE: '5' });
    const { token } = await createPlayer(servers[0].url);
    const clients = servers.map((server) => createAuthenticatedClient(server.url, token));

    const requests = createArray(12, (index) => clients[index % 2].sendRequest('GET', '/me/challenges'));

    const statuses = (await Promise.all(requests)).map((response) => response.status);
    expect(statuses.sort()).toEqual([...Array(5).fill(200), ...Array(7).fill(429)]);
  });

  test('accept one of 20 concurrent daily entries from one identity', async () => {
    const servers = await startTwoProcesses(testDatabase);
    const { token } = await createPlayer(servers[0].url);
    const clients = servers.map((server) => createAuthenticatedClient(server.url, token));
    const startedAt = new Date();

    const submissions = createArray(20, (index) => clients[index % 2].submitRun(createSimulatedDailyRun(startedAt)));

    const statuses = (await Promise.all(submissions)).map((result) => result.status);
    expect(statuses.sort()).toEqual([...Array(19).fill('rejected'), 'verified']);
  });
});
