import { createApp, type AppOptions } from './app';
import { connectDatabase, MAINTENANCE_POOL_OPTIONS, REQUEST_POOL_OPTIONS } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { runMaintenance } from './jobs/maintenance';
import { startScheduler } from './jobs/scheduler';

export interface Server {
  url: string;
  /** Waits for the requests and the job in progress. */
  close: () => Promise<void>;
}

/** Migrates the database, starts the scheduled job and listens. */
export async function startServer(options: Omit<AppOptions, 'connection'>): Promise<Server> {
  const { config, getNow, logger } = options;
  const maintenance = connectDatabase(config.DATABASE_URL, MAINTENANCE_POOL_OPTIONS, logger);
  await migrateDatabase(maintenance.database);
  const scheduler = await startScheduler(config.DATABASE_URL, logger, () =>
    runMaintenance(maintenance.database, getNow()),
  );

  const connection = connectDatabase(config.DATABASE_URL, REQUEST_POOL_OPTIONS, logger);
  const app = await createApp({ ...options, connection });
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  return {
    url,
    async close() {
      await Promise.all([app.close(), scheduler.stop()]);
      await Promise.all([connection.pool.end(), maintenance.pool.end()]);
    },
  };
}
