import { Kysely, sql } from 'kysely';
import type { DatabaseFile } from '../services/services';
import { migrateDatabase } from './migrations';
import type { Database, Tables } from './schema';
import { createSqliteDialect } from './sqlite-dialect';

/** `synchronous = full` keeps a committed run through a power loss. `secure_delete` overwrites deleted rows. */
const PRAGMAS = ['journal_mode = wal', 'synchronous = full', 'foreign_keys = on', 'secure_delete = on'];

export async function openDatabase(databaseFile: DatabaseFile): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createSqliteDialect(await databaseFile.open()) });
  try {
    for (const pragma of PRAGMAS) {
      await sql`pragma ${sql.raw(pragma)}`.execute(database);
    }
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
