import { Migrator } from 'kysely/migration';
import type { Database } from './connection';
import { initialSchema } from './migrations/initial-schema';

const MIGRATIONS = { '001-initial-schema': initialSchema };

/** Kysely holds an advisory lock while it migrates, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw new Error('Could not migrate the database at DATABASE_URL', { cause: error });
  }
}
