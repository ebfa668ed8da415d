import { FakeDatabaseFile } from '../../dev/fakes/fake-database-file';
import { findAttempt } from '../../src/database/attempts';
import { openDatabase } from '../../src/database/open-database';
import { findBestRun, listRankedScores } from '../../src/database/ranked-runs';
import { countRuns, deleteStoredRun, findRun, listRunSummaries } from '../../src/database/runs';
import type { Database } from '../../src/database/schema';

/** The steps of the query plan of every statement that `operation` executes. */
async function explainOperation(operation: (database: Database) => Promise<unknown>) {
  const connection = await new FakeDatabaseFile().open();
  const database = await openDatabase({ open: async () => connection, delete: async () => {} });
  const executeSql = jest.spyOn(connection, 'executeSql');
  await operation(database);
  const plans = await Promise.all(
    [...executeSql.mock.calls].map(([sql, parameters]) =>
      connection.executeSql(`explain query plan ${sql}`, parameters),
    ),
  );
  return plans.flatMap((plan) => plan.rows.map((row) => row.detail)).join('\n');
}

test.each<[string, (database: Database) => Promise<unknown>]>([
  ['findRun', (database) => findRun(database, 'id')],
  ['findBestRun', (database) => findBestRun(database, 'scan')],
  ['findBestRun before a run', (database) => findBestRun(database, 'scan', 'id')],
  ['listRankedScores', (database) => listRankedScores(database, 'scan', 100)],
  ['listRunSummaries', (database) => listRunSummaries(database, 'scan', 500)],
  ['countRuns', (database) => countRuns(database, ['scan'])],
  ['findAttempt', (database) => findAttempt(database, '2027-03-14')],
  ['deleteStoredRun', (database) => deleteStoredRun(database, 'id')],
])('%s searches an index, without a scan or a sort', async (_name, operation) => {
  const plan = await explainOperation(operation);

  expect(plan).toMatch(/SEARCH \w+ USING/);
  expect(plan).not.toMatch(/SCAN [a-z]|TEMP B-TREE/);
});
