import { StorageFullError } from '@cardlark/protocol';
import type {
  NitroSQLiteConnection,
  NitroSQLiteConnectionOptions,
  QueryResult,
  SQLiteQueryParams,
} from 'react-native-nitro-sqlite';
import { APP_FOLDER } from './appFolder';
import type { Database, SqlValue } from './database';

export interface SqliteConnection extends Pick<NitroSQLiteConnection, 'executeBatch'> {
  execute(query: string, params?: SQLiteQueryParams): Pick<QueryResult, 'results'>;
}

export interface SqliteLibrary {
  open(options: NitroSQLiteConnectionOptions): SqliteConnection;
}

// In this order, because WAL lowers `synchronous`. Without `fullfsync`, iOS leaves a commit in the
// drive's cache.
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'fullfsync = ON', 'foreign_keys = ON'];

/** The library runs the first statement of a string and silently drops the rest. */
function oneStatement(sql: string): string {
  const bare = sql.replace(/'[^']*'|--.*/g, '').replace(/^\s*CREATE TRIGGER\b[^]*?;\s*END\b/i, '');
  if (/;\s*\S/.test(bare)) throw new Error(`More than one SQL statement in: ${sql}`);
  return sql;
}

export function createDatabase(library: SqliteLibrary): Database {
  let connection: SqliteConnection | undefined;
  let configured = false;

  function connected<Result>(run: (connection: SqliteConnection) => Result): Result {
    try {
      // Kept even if configuring fails, because a name cannot be opened twice.
      connection ??= library.open({ name: 'cardlark.sqlite', location: APP_FOLDER });
      if (!configured) for (const pragma of PRAGMAS) connection.execute(`PRAGMA ${pragma}`);
      configured = true;
      return run(connection);
    } catch (cause) {
      // Its errors carry SQLite's text and no code.
      if (!String(cause).includes('database or disk is full')) throw cause;
      throw new StorageFullError('The disk is full', { cause });
    }
  }

  return {
    read: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      connected((sqlite) => sqlite.execute(oneStatement(sql), [...params]).results as Row[]),
    write(statements) {
      // The library refuses an empty batch.
      if (statements.length === 0) return;
      const batch = statements.map(({ sql, params }) => ({
        query: oneStatement(sql),
        // The library reads an empty list as "for no rows", and skips the statement.
        params: params?.length ? [...params] : undefined,
      }));
      connected((sqlite) => sqlite.executeBatch(batch));
    },
  };
}
