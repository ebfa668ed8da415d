import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { dumpTables } from '../support/test-database';
import { setUpServer } from '../support/test-server';

const server = setUpServer({
  RATE_LIMIT_IDENTITIES_PER_HOUR: '2',
  RATE_LIMIT_REQUESTS_PER_MINUTE: '3',
  TRUST_PROXY: '127.0.0.1',
});

async function listStatuses(client, method, path, requestCount) {
  const statuses = [];
  while (statuses.length < requestCount) {
    statuses.push((await client.sendRequest(method, path)).status);
  }
  return statuses;
}

function createForwardedClient(address) {
  return createApiClient(server.url, { 'x-forwarded-for': address });
}

test('limits the requests of an identity', async () => {
  const player = await server.createPlayer();

  expect(await listStatuses(player, 'GET', '/me/challenges', 4)).toEqual([200, 200, 200, 429]);
});

test('answers 429 with the seconds until the window ends in Retry-After', async () => {
  const player = await server.createPlayer();
  await listStatuses(player, 'GET', '/me/challenges', 3);

  const { body, headers } = await player.sendRequest('GET', '/me/challenges');

  expect(body.code).toBe('rate_limited');
  expect(headers.get('retry-after')).toMatch(/^([1-9]|[1-5]\d|60)$/);
});

test('counts two identities at one address separately', async () => {
  const [limitedPlayer, otherPlayer] = [await server.createPlayer(), await server.createPlayer()];
  await listStatuses(limitedPlayer, 'GET', '/me/challenges', 4);

  expect((await otherPlayer.sendRequest('GET', '/me/challenges')).status).toBe(200);
});

test('accepts requests again after the window', async () => {
  const player = await server.createPlayer();
  await listStatuses(player, 'GET', '/me/challenges', 4);

  await server.queryRows('UPDATE rate_limits SET expire = expire - 60000');

  expect((await player.sendRequest('GET', '/me/challenges')).status).toBe(200);
});

test('limits the identities that one address creates', async () => {
  expect(await listStatuses(server, 'POST', '/identity', 3)).toEqual([200, 200, 429]);
});

test.each(['/distributions', '/leaderboards/reaction', '/challenges/23456789', '/c/23456789', '/me/challenges'])(
  'limits anonymous requests to %s by address',
  async (path) => {
    expect((await listStatuses(server, 'GET', path, 4)).at(-1)).toBe(429);
  },
);

test('never limits the health check', async () => {
  expect(await listStatuses(server, 'GET', '/health', 4)).toEqual([200, 200, 200, 200]);
});

test.each([
  ['another IPv4 address', '203.0.113.7', '203.0.113.8', 200],
  ['the IPv4-mapped form of the address', '203.0.113.7', '::ffff:203.0.113.7', 429],
  ['another address of the IPv6 network', '2001:db8:1:2::1', '2001:db8:1:2:ffff::9', 429],
  ['another IPv6 network', '2001:db8:1:2::1', '2001:db8:1:3::1', 200],
  ['an address that the client prepends', '203.0.113.7', '198.51.100.1, 203.0.113.7', 429],
])('behind a trusted proxy, handles %s', async (_description, limitedAddress, address, expectedStatus) => {
  await listStatuses(createForwardedClient(limitedAddress), 'POST', '/identity', 2);

  expect((await createForwardedClient(address).sendRequest('POST', '/identity')).status).toBe(expectedStatus);
});

test('stores no address', async () => {
  await createForwardedClient('203.0.113.7').sendRequest('POST', '/identity');

  expect(await dumpTables(server.testDatabase)).not.toContain('203.0.113.7');
});

test('the scheduled job deletes only expired counters', async () => {
  await server.sendRequest('GET', '/distributions');
  await server.sendRequest('POST', '/identity');
  await server.queryRows('UPDATE rate_limits SET expire = expire - 120000');

  await server.runMaintenance();

  expect(await server.queryRows('SELECT key FROM rate_limits')).toEqual([
    { key: expect.stringMatching(/^identities:/) },
  ]);
});
