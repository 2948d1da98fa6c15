import type { SqliteConnection, SqliteLibrary } from '@cardlark/mobile/src/platform/nativeDatabase';
import type { QueryResultRow, SQLiteQueryParams, SQLiteValue } from 'react-native-nitro-sqlite';
import type { SqlValue } from 'sql.js';
import type { AppProcess } from './appProcess';
import type { MemoryDisk } from './memoryDisk';
import type { SqliteFile } from './sqliteFile';

function bound(value: SQLiteValue): SqlValue {
  if (value === null || typeof value === 'number' || typeof value === 'string') return value;
  if (typeof value === 'boolean') return Number(value);
  if (value instanceof ArrayBuffer) return new Uint8Array(value);
  throw new Error(`Cannot convert "${String(value)}" to an SQLite value`);
}

/** A look-alike of react-native-nitro-sqlite, for one database. */
export function standInSqlite(
  app: AppProcess,
  disk: MemoryDisk,
  documents: string,
  file: SqliteFile
): SqliteLibrary {
  let opened = false;

  const connection: SqliteConnection = {
    execute(query, params = []) {
      app.assertAlive();
      // sql.js has no shared memory to keep a write-ahead log in.
      if (/journal_mode\s*=\s*WAL/i.test(query)) {
        file.run('PRAGMA journal_mode = MEMORY');
        return connection.execute('PRAGMA synchronous = NORMAL');
      }
      return { results: file.run(query, params.map(bound)) as QueryResultRow[] };
    },
    executeBatch(commands) {
      app.countWrite();
      if (commands.length === 0) throw new Error('No SQL batch commands provided');
      file.transaction(() => {
        for (const { query, params = [[]] } of commands) {
          const rows = (params.every(Array.isArray) ? params : [params]) as SQLiteQueryParams[];
          for (const row of rows) file.run(query, row.map(bound));
        }
      });
      return {};
    },
  };

  return {
    open({ name, location = '' }) {
      app.assertAlive();
      if (opened) throw new Error(`Database ${name} is already open`);
      // An empty file marks its place, so that a listing shows it and deleting it loses the data.
      const folder = `${documents}/${location}`;
      if (!disk.file(`${folder}/${name}`)) {
        file.erase();
        disk.makeFolder(folder);
        disk.put(`${folder}/${name}`, new Uint8Array());
      }
      file.reconnect();
      opened = true;
      return connection;
    },
  };
}
