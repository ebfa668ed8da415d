import closeWithGrace from 'close-with-grace';
import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

const logger = createLogger('info');
const config = parseConfig(process.env);
const server = await startServer({ config, logger, getNow: () => new Date(), allowedOrigins: [] });

closeWithGrace({ logger }, async ({ err: error }) => {
  if (error !== undefined) {
    logger.fatal({ err: error }, 'Uncaught error');
  }
  await server.close();
});
