import { openAsync } from '@op-engineering/op-sqlite';
import { createDatabaseFile } from '../../src/native/database-file';

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));

const nativeDatabase = { execute: jest.fn(), closeAsync: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openAsync).mockResolvedValue(nativeDatabase);
});

test('passes a statement with its parameters, and returns its rows', async () => {
  nativeDatabase.execute.mockResolvedValue({ rows: [{ score: 230 }], rowsAffected: 0 });
  const connection = await createDatabaseFile().open();

  const { rows } = await connection.executeSql('select score from runs where id = ?', ['a']);

  expect(nativeDatabase.execute).toHaveBeenCalledWith('select score from runs where id = ?', ['a']);
  expect(rows).toEqual([{ score: 230 }]);
});

test('deletes the file that it opens', async () => {
  const databaseFile = createDatabaseFile();
  await (await databaseFile.open()).close();

  await databaseFile.delete();

  expect(jest.mocked(openAsync).mock.calls).toEqual([[{ name: 'benchmark.sqlite' }], [{ name: 'benchmark.sqlite' }]]);
  expect(nativeDatabase.delete).toHaveBeenCalledTimes(1);
});
