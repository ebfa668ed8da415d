import { afterAll, beforeAll, beforeEach } from 'vitest';
import { RAISED_RATE_LIMITS } from '../../dev/server-process';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { migrateDatabase } from '../../src/database/migrate';
import { runMaintenance } from '../../src/jobs/maintenance';
import { createLogger } from '../../src/logger';
import { createApiClient, createPlayer } from './api-client';
import { NOW } from './runs';
import { setUpDatabase } from './test-database';

export const ALLOWED_ORIGIN = 'http://localhost:8082';

/** Runs the app on a temporary database. Each test starts with empty tables and with the clock at `NOW`. */
export function setUpServer(environment = {}) {
  const testDatabase = setUpDatabase();
  let app;
  const server = {
    url: '',
    now: NOW,
    logLines: [],
    testDatabase,
    queryRows: testDatabase.queryRows,
    sendRequest: (...parameters) => createApiClient(server.url).sendRequest(...parameters),
    createPlayer: (displayName?: string) => createPlayer(server.url, displayName),
    runMaintenance: () => runMaintenance(testDatabase.connection.database, server.now),

    /** Submits each of `runs` as a new player, in order, and returns the players. */
    async createPlayersWithRuns(runs: object[]) {
      const players = [];
      for (const run of runs) {
        const player = await server.createPlayer();
        await player.submitRun(run);
        players.push(player);
      }
      return players;
    },
  };

  beforeAll(async () => {
    await migrateDatabase(testDatabase.connection.database);
    app = await createApp({
      config: parseConfig({ DATABASE_URL: testDatabase.url, ...RAISED_RATE_LIMITS, ...environment }),
      connection: testDatabase.connection,
      getNow: () => server.now,
      allowedOrigins: [ALLOWED_ORIGIN],
      logger: createLogger('trace', { write: (line) => server.logLines.push(line) }),
    });
    server.url = await app.listen({ host: '127.0.0.1', port: 0 });
  });

  beforeEach(async () => {
    server.now = NOW;
    server.logLines = [];
    await server.queryRows(`
      DELETE FROM leaderboard_entries; DELETE FROM leaderboard_counts; DELETE FROM identities; DELETE FROM rate_limits;
      UPDATE distributions SET buckets = '[]'`);
  });

  afterAll(() => app.close());

  return server;
}
