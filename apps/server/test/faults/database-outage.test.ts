import { expect, test } from 'vitest';
import { createPlayer } from '../support/api-client';
import { createReactionRun } from '../support/runs';
import { startMainProcess } from '../support/server-processes';
import { startDatabaseProxy } from '../support/tcp-proxy';
import { setUpDatabase } from '../support/test-database';

const testDatabase = setUpDatabase();

test.each(['refuseConnections', 'discardData'])(
  'answers 503 while the database is unreachable (%s), then recovers by itself',
  async (outage) => {
    const proxy = await startDatabaseProxy(testDatabase.url);
    const server = await startMainProcess({ DATABASE_URL: proxy.databaseUrl });
    const player = await createPlayer(server.url);
    const run = createReactionRun(230);

    proxy[outage]();
    const responses = await Promise.all([
      player.sendRequest('GET', '/health'),
      player.sendRequest('POST', '/identity'),
      player.sendRequest('POST', '/submit-run', run),
      player.sendRequest('GET', '/leaderboards/reaction'),
      player.sendRequest('GET', '/distributions'),
      player.sendRequest('DELETE', '/identity'),
    ]);
    await proxy.restoreConnections();

    expect(responses.map(({ status, body, headers }) => [status, body.code, headers.get('retry-after')])).toEqual(
      Array(6).fill([503, 'unavailable', '5']),
    );
    await expect.poll(() => player.submitRun(run)).toMatchObject({ status: 'verified', score: 230 });
  },
);
