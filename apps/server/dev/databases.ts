import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { parseConfig } from '../src/config';

const EXAMPLE_ENVIRONMENT_URL = new URL('../../../.env.example', import.meta.url);
const CONNECTION_TIMEOUT_MS = 5000;

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** The database through which the others are created and dropped. */
function getAdminDatabaseUrl(): string {
  const example = parseEnv(readFileSync(EXAMPLE_ENVIRONMENT_URL, 'utf8'));
  return parseConfig({ DATABASE_URL: process.env.DATABASE_URL ?? example.DATABASE_URL }).DATABASE_URL;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(getAdminDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function executeAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const connectionString = getAdminDatabaseUrl();
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `Could not use PostgreSQL at ${new URL(connectionString).host}. Start it, or set DATABASE_URL to a role with ` +
        'CREATEDB, for example DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await executeAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await executeAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
  }
  return getDatabaseUrl(name);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `benchmark_temporary_${randomBytes(8).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    async drop() {
      await executeAdminQuery(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}
