import { PgBoss } from 'pg-boss';
import type { Logger } from '../logger';

const MAINTENANCE_QUEUE = 'maintenance';
const EVERY_TEN_MINUTES = '*/10 * * * *';
const POOL_SIZE = 2;

/** The job of a killed process blocks the queue until its heartbeat is this old. */
const HEARTBEAT_SECONDS = 30;

/** Runs `job` now and every 10 minutes. The 'exclusive' policy allows one queued or active job across all processes. */
export async function startScheduler(databaseUrl: string, logger: Logger, job: () => Promise<void>): Promise<PgBoss> {
  const scheduler = new PgBoss({ connectionString: databaseUrl, max: POOL_SIZE });
  scheduler.on('error', (error) => logger.error({ err: error }, 'Scheduler failed'));
  await scheduler.start();
  await scheduler.createQueue(MAINTENANCE_QUEUE, { policy: 'exclusive', heartbeatSeconds: HEARTBEAT_SECONDS });
  await scheduler.schedule(MAINTENANCE_QUEUE, EVERY_TEN_MINUTES);
  await scheduler.send(MAINTENANCE_QUEUE);
  await scheduler.work(MAINTENANCE_QUEUE, async () => {
    try {
      await job();
    } catch (error) {
      // pg-boss retries a failed job, but emits no event for it.
      logger.error({ err: error }, 'Maintenance failed');
      throw error;
    }
  });
  return scheduler;
}
