import { expect, test } from 'vitest';
import { createReactionRun } from './support/runs';
import { ALLOWED_ORIGIN, setUpServer } from './support/test-server';

const server = setUpServer();

test('reports readiness', async () => {
  expect(await server.sendRequest('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('describes every API route in the OpenAPI document', async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');

  const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );
  expect(routes.sort()).toEqual([
    'delete /identity',
    'delete /me',
    'delete /runs/{id}',
    'get /challenges/{id}',
    'get /distributions',
    'get /health',
    'get /leaderboards/{test}',
    'get /me/challenges',
    'patch /me',
    'post /create-challenge',
    'post /identity',
    'post /submit-run',
  ]);
});

test('answers an unknown path with the error body', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test('forbids caching a response', async () => {
  const { headers } = await server.sendRequest('POST', '/identity');

  expect(headers.get('cache-control')).toBe('no-store');
});

test('exposes Retry-After to an allowed origin', async () => {
  const { headers } = await server.sendRequest('GET', '/me/challenges', undefined, { origin: ALLOWED_ORIGIN });

  expect(headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
  expect(headers.get('access-control-expose-headers')).toBe('Retry-After');
});

test('allows the preflight of a deletion', async () => {
  const preflightHeaders = { origin: ALLOWED_ORIGIN, 'access-control-request-method': 'DELETE' };

  const { headers } = await server.sendRequest('OPTIONS', '/me', undefined, preflightHeaders);

  expect(headers.get('access-control-allow-methods')).toContain('DELETE');
});

test('logs no token, name or address at the most verbose level', async () => {
  const player = await server.createPlayer('Harshita');
  await player.submitRun(createReactionRun(230));
  await player.sendRequest('PATCH', '/me', { displayName: 'Harshita!' });
  await player.sendRequest('GET', '/unknown');

  expect(server.logLines.join()).not.toMatch(new RegExp(`${player.token}|Harshita|127\\.0\\.0\\.1`));
});

test('answers an unexpected database error with a 500 that reveals no detail', async ({ onTestFinished }) => {
  await server.queryRows('ALTER TABLE distributions RENAME TO renamed_distributions');
  onTestFinished(() => server.queryRows('ALTER TABLE renamed_distributions RENAME TO distributions'));

  const response = await server.sendRequest('GET', '/distributions');

  expect(response.status).toBe(500);
  expect(response.body).toEqual({ code: 'internal_error', message: 'The server failed to process the request' });
});
