import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/services';

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      // `Tables` declares only `SqlValue` columns, and Kysely derives `Row` from it.
      const { rows } = await sqlConnection.executeSql(sql, parameters as SqlValue[]);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  async function executeStatement(statement: string): Promise<void> {
    await sqlConnection.executeSql(statement, []);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin immediate'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => sqlConnection.close(),
  };
}

/** With `SqliteAdapter`, Kysely gives the one connection to one query or transaction at a time. */
export function createSqliteDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlConnection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
