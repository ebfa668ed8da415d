import { sql } from 'kysely';
import { FakeDatabaseFile } from '../../dev/fakes/fake-database-file';
import { createFakeRun } from '../../dev/fakes/seed-database';
import { openDatabase } from '../../src/database/open-database';
import { countRuns, deleteStoredRun } from '../../src/database/runs';
import { saveRun } from '../../src/database/save-run';
import { openEmptyDatabase } from '../support/database';

test('a migration that fails part-way is applied in full by the next open', async () => {
  const databaseFile = new FakeDatabaseFile();
  databaseFile.failingSqlPattern = /^create table settings/;
  await expect(openDatabase(databaseFile)).rejects.toThrow('disk is full');
  databaseFile.failingSqlPattern = null;

  const database = await openDatabase(databaseFile);

  expect(await countRuns(database, ['reaction'])).toBe(0);
});

test('refuses a database from a newer version of the app', async () => {
  const { services, database } = await openEmptyDatabase();
  await sql`pragma user_version = 99`.execute(database);
  await database.destroy();

  await expect(openDatabase(services.databaseFile)).rejects.toThrow('received 99');
});

test('a deleted run leaves neither its id nor its events in the file', async () => {
  const { services, database } = await openEmptyDatabase();
  const { id } = await saveRun(database, createFakeRun(services));

  await deleteStoredRun(database, id);
  await database.destroy();

  expect(Buffer.from(services.databaseFile.bytes).toString('latin1')).not.toMatch(new RegExp(`${id}|stimulusOn`));
});
