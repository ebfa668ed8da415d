import closeWithGrace from 'close-with-grace';
import { networkInterfaces } from 'node:os';
import { parseConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { ensureDatabase } from './databases';
import { addSamplePlayers } from './sample-players';

const DEV_DATABASE_NAME = 'benchmark_dev';
const PREVIEW_URL = 'http://localhost:8082';
const PREVIEW_ORIGINS = [PREVIEW_URL, 'http://127.0.0.1:8082'];

/** A phone reaches the server over the local network. */
const ALL_INTERFACES = '0.0.0.0';

function listLocalNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

const logger = createLogger('warn');
const databaseUrl = await ensureDatabase(DEV_DATABASE_NAME);
const config = parseConfig({ HOST: ALL_INTERFACES, ...process.env, DATABASE_URL: databaseUrl });
await addSamplePlayers(databaseUrl, new Date(), logger);
const server = await startServer({ config, logger, getNow: () => new Date(), allowedOrigins: PREVIEW_ORIGINS });
closeWithGrace(() => server.close());

console.log(`Preview: ${PREVIEW_URL}`);
for (const host of ['localhost', ...listLocalNetworkAddresses()]) {
  console.log(`Server: http://${host}:${config.PORT}`);
}
