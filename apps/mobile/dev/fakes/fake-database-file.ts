import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { DatabaseFile, SqlConnection, SqlResult, SqlValue } from '../../src/services/services';

const WRITE_PATTERN = /^(insert|update|delete|replace)\b/;

interface FakeDatabaseOptions {
  /** The content of an existing database file. */
  bytes?: Uint8Array | null;
  /** Awaited with the file's content after each committed write, and with null after the file is deleted. */
  onChange?: (bytes: Uint8Array | null) => Promise<void>;
}

function executeStatement(database: Database, sql: string, parameters: readonly SqlValue[]): SqlResult {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return { rows };
  } finally {
    statement.free();
  }
}

/** SQLite in memory. Its content survives closing and opening, like a file's. */
export class FakeDatabaseFile implements DatabaseFile {
  /** While set, `open` rejects with it. */
  openError: Error | null = null;
  /** While set, each statement that matches it rejects, as on a full disk. */
  failingSqlPattern: RegExp | null = null;
  /** The file's content as of the last close; null if there is no file. */
  bytes: Uint8Array | null;
  private readonly onChange: FakeDatabaseOptions['onChange'];

  constructor({ bytes = null, onChange }: FakeDatabaseOptions = {}) {
    this.bytes = bytes;
    this.onChange = onChange;
  }

  async open(): Promise<SqlConnection> {
    const sqlJs: SqlJsStatic = await initSqlJs();
    if (this.openError !== null) {
      throw this.openError;
    }
    return this.createConnection(new sqlJs.Database(this.bytes?.slice()));
  }

  async delete(): Promise<void> {
    this.bytes = null;
    await this.onChange?.(null);
  }

  private createConnection(database: Database): SqlConnection {
    let isInTransaction = false;
    return {
      executeSql: async (sql, parameters) => {
        if (this.failingSqlPattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        const result = executeStatement(database, sql, parameters);
        isInTransaction = sql.startsWith('begin') || (isInTransaction && sql !== 'commit' && sql !== 'rollback');
        if (this.onChange && !isInTransaction && (sql === 'commit' || WRITE_PATTERN.test(sql))) {
          await this.onChange(database.export());
        }
        return result;
      },
      close: () => {
        if (isInTransaction) {
          database.run('rollback');
        }
        this.bytes = database.export();
        database.close();
        return Promise.resolve();
      },
    };
  }
}
