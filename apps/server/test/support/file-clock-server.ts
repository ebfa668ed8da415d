// A server process that reads the time from the file at CLOCK_PATH, so that a test can advance it.
import { readFileSync } from 'node:fs';
import { parseConfig } from '../../src/config';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';

await startServer({
  config: parseConfig(process.env),
  logger: createLogger('info'),
  getNow: () => new Date(readFileSync(process.env.CLOCK_PATH, 'utf8')),
  allowedOrigins: [],
});
