import { expect, test } from 'vitest';
import { dumpTables } from '../support/test-database';
import { setUpServer } from '../support/test-server';

const server = setUpServer();

test('creates an identity with a default name and a 256-bit token', async () => {
  const { body } = await server.sendRequest('POST', '/identity');

  expect(body).toEqual({
    id: expect.any(String),
    token: expect.stringMatching(/^[\w-]{43}$/),
    displayName: expect.stringMatching(/^Player\d{4}$/),
    createdAt: '2027-01-14T12:00:00.000Z',
  });
});

test('stores the token in no table', async () => {
  const player = await server.createPlayer('Harshita');

  const dump = await dumpTables(server.testDatabase);

  expect(dump).toContain('Harshita');
  expect(dump).not.toContain(player.token);
  expect(dump).not.toContain(Buffer.from(player.token).toString('hex'));
});

test('returns the identity with its normalised name', async () => {
  const player = await server.createPlayer();

  const { body } = await player.sendRequest('PATCH', '/me', { displayName: '  Jose\u0301   Ｍ ' });

  expect(body).toEqual({ id: player.id, displayName: 'José M', createdAt: '2027-01-14T12:00:00.000Z' });
});

test('gives a default name for a blank one', async () => {
  const player = await server.createPlayer('Harshita');

  const { body } = await player.sendRequest('PATCH', '/me', { displayName: '  ' });

  expect(body.displayName).toMatch(/^Player\d{4}$/);
});

test('allows a name that another identity has', async () => {
  await server.createPlayer('Harshita');
  const player = await server.createPlayer();

  expect((await player.sendRequest('PATCH', '/me', { displayName: 'Harshita' })).status).toBe(200);
});

test.each(['Harshita', 'Dickson', 'Cummings', 'Scunthorpe', 'Hancock', 'José', '李明', 'प्रिया'])(
  'accepts the real name %s',
  async (displayName) => {
    const player = await server.createPlayer();

    expect((await player.sendRequest('PATCH', '/me', { displayName })).body.displayName).toBe(displayName);
  },
);

test.each(['f_u_c_k', 'sh1t', 'A', 'A'.repeat(21), '<b>bold</b>', '__'])('refuses the name %s', async (displayName) => {
  const player = await server.createPlayer();

  const response = await player.sendRequest('PATCH', '/me', { displayName });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_display_name' } });
});
