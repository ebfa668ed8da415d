import { validateDisplayName } from '@benchmark/contracts';
import { beforeAll, expect, test } from 'vitest';
import { addSamplePlayers } from '../../dev/sample-players';
import { createLogger } from '../../src/logger';
import { NOW } from '../support/runs';
import { setUpDatabase } from '../support/test-database';

const testDatabase = setUpDatabase();

beforeAll(async () => {
  await addSamplePlayers(testDatabase.url, NOW, createLogger('silent'));
  await addSamplePlayers(testDatabase.url, NOW, createLogger('silent'));
});

test("adds six verified free runs for each player and entries for today's daily, once across two starts", async () => {
  const rows = await testDatabase.queryRows(
    'SELECT mode, status, count(*)::integer FROM runs GROUP BY 1, 2 ORDER BY 1',
  );

  expect(rows).toEqual([
    { mode: 'daily', status: 'verified', count: 180 },
    { mode: 'free', status: 'verified', count: 1800 },
  ]);
});

test('gives every player a valid name', async () => {
  const rows = await testDatabase.queryRows('SELECT display_name FROM identities');

  expect(rows.filter((row) => !validateDisplayName(row.display_name).isValid)).toEqual([]);
});
