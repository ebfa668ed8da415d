import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { expect, test } from 'vitest';
import { createApiClient } from './support/api-client';
import { startMainProcess } from './support/server-processes';
import { startDatabaseProxy } from './support/tcp-proxy';
import { setUpDatabase } from './support/test-database';

const testDatabase = setUpDatabase();

test('stops at start-up with a message that names a missing variable', async () => {
  await expect(startMainProcess({})).rejects.toThrow(/code 1:[^]*at DATABASE_URL/);
});

test('stops at start-up with a message that names DATABASE_URL if the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(testDatabase.url);
  proxy.refuseConnections();

  await expect(startMainProcess({ DATABASE_URL: proxy.databaseUrl })).rejects.toThrow(/code 1:[^]*DATABASE_URL/);
});

test('exits with code 0 on SIGTERM', async () => {
  const server = await startMainProcess({ DATABASE_URL: testDatabase.url });
  await createApiClient(server.url).sendRequest('GET', '/health');

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('exits with code 0 on SIGTERM during a request on a keep-alive connection', async () => {
  const server = await startMainProcess({ DATABASE_URL: testDatabase.url });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const openRequest = request(`${server.url}/identity`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(openRequest, 'continue');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => 'refused')).toBe('refused');
  openRequest.end('{}');

  expect(await exitCode).toBe(0);
});

test('allows no browser origin', async () => {
  const server = await startMainProcess({ DATABASE_URL: testDatabase.url });

  const response = await createApiClient(server.url, { origin: 'http://localhost:8082' }).sendRequest('GET', '/health');

  expect(response.headers.get('access-control-allow-origin')).toBeNull();
});
