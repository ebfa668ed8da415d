import { expect, type Page } from '@playwright/test';
import pg from 'pg';

export async function queryServerDatabase(databaseUrl: string, sql: string): Promise<Record<string, string>[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Every row of every table in every schema, as text. Binary columns are in hexadecimal. */
export async function dumpServerTables(databaseUrl: string): Promise<string> {
  const tables = await queryServerDatabase(
    databaseUrl,
    `SELECT format('SELECT t::text AS content FROM %I.%I t', schemaname, tablename) AS sql
     FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const rows = await queryServerDatabase(databaseUrl, tables.map(({ sql }) => sql).join(' UNION ALL '));
  return rows.map(({ content }) => content).join('\n');
}

/** Runs in the page. Bytes are decoded as UTF-8, so the text includes the SQLite file's free pages. */
async function readIndexedDbEntries(): Promise<Record<string, string>> {
  function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }
  const entries: Record<string, string> = {};
  for (const { name = '' } of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]);
      values.forEach((value, index) => {
        entries[String(keys[index])] = value instanceof Uint8Array ? new TextDecoder().decode(value) : String(value);
      });
    }
    database.close();
  }
  return entries;
}

/** Everything in the device's IndexedDB, web storage and cookies, as text. */
export async function dumpDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify([
    await page.evaluate(readIndexedDbEntries),
    await page.evaluate(() => ({ ...sessionStorage })),
    await page.context().storageState(),
  ]);
}

/** Resolves once the device has an identity. */
export async function waitForToken(page: Page): Promise<string> {
  let token = '';
  await expect
    .poll(async () => {
      token = (await page.evaluate(readIndexedDbEntries)).token ?? '';
      return token;
    })
    .not.toBe('');
  return token;
}
