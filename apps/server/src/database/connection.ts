import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Schema } from './schema';

export type Database = Kysely<Schema>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`. `pool.end()` closes both. */
  pool: pg.Pool;
}

/** Both timeouts end a request with 503 before the phone's own timeout of 10 s. */
const CONNECTION_TIMEOUT_MS = 3000;
const REQUEST_QUERY_TIMEOUT_MS = 5000;

/** Releases the row locks of a server process that stops responding inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export const REQUEST_POOL_OPTIONS: pg.PoolConfig = { max: 10, query_timeout: REQUEST_QUERY_TIMEOUT_MS };

/** For migrations and the scheduled job, whose statements can outlast the timeout of a request. */
export const MAINTENANCE_POOL_OPTIONS: pg.PoolConfig = { max: 1 };

export function connectDatabase(databaseUrl: string, poolOptions: pg.PoolConfig, logger: Logger): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolOptions,
  });
  // An 'error' event without a listener ends the process. The pool listens only to its idle clients.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn(error, 'Database connection failed')));
  pool.on('error', (error) => logger.debug(error, 'Removed a failed connection from the pool'));
  const database = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
