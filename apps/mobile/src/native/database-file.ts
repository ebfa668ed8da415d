import { openAsync } from '@op-engineering/op-sqlite';
import type { DatabaseFile } from '../services/services';

/** The default location is the app's Library directory on iOS, and its databases directory on Android. */
const DATABASE_OPTIONS = { name: 'benchmark.sqlite' };

export function createDatabaseFile(): DatabaseFile {
  return {
    async open() {
      const database = await openAsync(DATABASE_OPTIONS);
      return {
        executeSql: (sql, parameters) => database.execute(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },
    // op-sqlite deletes only through a connection. It also removes the write-ahead log and the shared-memory file.
    async delete() {
      const database = await openAsync(DATABASE_OPTIONS);
      database.delete();
    },
  };
}
