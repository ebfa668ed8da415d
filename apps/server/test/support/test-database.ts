import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { connectDatabase, REQUEST_POOL_OPTIONS } from '../../src/database/connection';
import { createLogger } from '../../src/logger';

/** Creates an empty database for the calling file or suite. The result is complete once its tests start. */
export function setUpDatabase() {
  const testDatabase = {
    url: '',
    connection: undefined,
    async queryRows(text: string, values: unknown[] = []) {
      return (await testDatabase.connection.pool.query(text, values)).rows;
    },
  };
  let temporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    testDatabase.url = temporaryDatabase.url;
    testDatabase.connection = connectDatabase(temporaryDatabase.url, REQUEST_POOL_OPTIONS, createLogger('silent'));
  });

  afterAll(async () => {
    await testDatabase.connection.pool.end();
    await temporaryDatabase.drop();
  });

  return testDatabase;
}

/** Every row of every table in every schema, as one string. */
export async function dumpTables(testDatabase) {
  const tables = await testDatabase.queryRows(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const rowsByTable = tables.map(({ name }) => testDatabase.queryRows(`SELECT record::text FROM ${name} AS record`));
  return JSON.stringify(await Promise.all(rowsByTable));
}
