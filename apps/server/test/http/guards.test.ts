import { expect, test } from 'vitest';
import { createAuthenticatedClient } from '../support/api-client';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

const PRIVATE_ROUTES = [
  ['PATCH', '/me'],
  ['DELETE', '/me'],
  ['DELETE', '/identity'],
  ['DELETE', '/runs/00000000-0000-4000-8000-000000000000'],
  ['POST', '/submit-run'],
  ['POST', '/create-challenge'],
  ['GET', '/me/challenges'],
];
const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };

test.each(PRIVATE_ROUTES)('%s %s answers 401 without a token', async (method, path) => {
  expect(await server.sendRequest(method, path)).toMatchObject(UNAUTHORIZED);
});

test.each([...PRIVATE_ROUTES, ['GET', '/leaderboards/reaction'], ['GET', '/challenges/23456789']])(
  '%s %s answers 401 for an unknown token',
  async (method, path) => {
    expect(await createAuthenticatedClient(server.url, 'unknown').sendRequest(method, path)).toMatchObject(
      UNAUTHORIZED,
    );
  },
);

test('does not accept an identity id as a token', async () => {
  const player = await server.createPlayer();

  const response = await createAuthenticatedClient(server.url, player.id).sendRequest('GET', '/me/challenges');

  expect(response).toMatchObject(UNAUTHORIZED);
});
