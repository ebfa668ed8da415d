import { parseConfig } from '../src/config';
import type { Clock } from '../src/context';
import { createLogger } from '../src/logger';
import { startServer, type Server } from '../src/server';
import { createTemporaryDatabase } from './databases';
import { addSamplePlayers } from './sample-players';
import { RAISED_RATE_LIMITS } from './server-process';

interface TemporaryServerOptions {
  /** 0 selects a free port. */
  port: number;
  allowedOrigins: string[];
  hasSamplePlayers: boolean;
  getNow?: Clock;
}

export interface TemporaryServer extends Server {
  databaseUrl: string;
}

/** Starts the real server on 127.0.0.1 with a database of its own, which `close` drops. */
export async function startTemporaryServer(options: TemporaryServerOptions): Promise<TemporaryServer> {
  const { port, allowedOrigins, hasSamplePlayers, getNow = () => new Date() } = options;
  const logger = createLogger('error');
  const database = await createTemporaryDatabase();
  const config = parseConfig({ DATABASE_URL: database.url, PORT: String(port), ...RAISED_RATE_LIMITS });
  if (hasSamplePlayers) {
    await addSamplePlayers(database.url, getNow(), logger);
  }
  const server = await startServer({ config, logger, getNow, allowedOrigins });
  return {
    url: server.url,
    databaseUrl: database.url,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
