import type { Database, ParamsObject, SqlJsStatic, SqlValue, Statement } from 'sql.js';
import type { MemoryDisk } from './memoryDisk';

const PAGE_BYTES = 4096;
/** Even a change that frees pages has to be logged first. */
const LOG_BYTES = 2 * PAGE_BYTES;
/** With this much room the limit stays as it is, since setting it is slow. */
const AMPLE_PAGES = 2 ** 18;
const CONNECTION_PRAGMAS = ['journal_mode', 'synchronous', 'fullfsync', 'foreign_keys'];

/** Real SQLite in memory, held to the room that is left on the disk. */
export class SqliteFile {
  private database: Database;
  private readonly prepared = new Map<string, Statement>();
  private maxPages: number | null = null;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly disk: MemoryDisk,
    saved?: Uint8Array
  ) {
    this.database = new sqlJs.Database(saved?.slice());
    disk.databaseBytes = saved?.length ?? 0;
  }

  /** Runs the first statement in `sql` and ignores the rest. */
  run(sql: string, params: SqlValue[] = []): ParamsObject[] {
    // A pragma acts when it is prepared, so it cannot be kept for later.
    const reusable = !/^\s*PRAGMA/i.test(sql);
    const statement = this.prepared.get(sql) ?? this.database.prepare(sql);
    if (reusable) this.prepared.set(sql, statement);
    try {
      statement.bind(params);
      const rows: ParamsObject[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      if (reusable) statement.reset();
      else statement.free();
    }
  }

  transaction(work: () => void): void {
    if (this.disk.free < LOG_BYTES) throw new Error('database or disk is full');
    const room = this.disk.databaseBytes + this.disk.free;
    const maxPages = Math.min(AMPLE_PAGES, Math.floor(room / PAGE_BYTES));
    if (maxPages !== this.maxPages) this.run(`PRAGMA max_page_count = ${maxPages}`);
    this.maxPages = maxPages;
    this.run('BEGIN EXCLUSIVE');
    try {
      work();
      this.run('COMMIT');
    } catch (error) {
      try {
        this.run('ROLLBACK');
      } catch {
        // After some errors SQLite has rolled back by itself.
      }
      throw error;
    }
    this.disk.databaseBytes = Number(this.pragma('page_count')) * PAGE_BYTES;
    this.disk.changes.emit();
  }

  /** Gives the file's bytes. sql.js closes the connection to do so, and opens one with defaults. */
  reconnect(): Uint8Array {
    this.prepared.clear();
    this.maxPages = null;
    const bytes = this.database.export();
    // Nothing else opens the file, so each write is spared a look for others' changes.
    this.run('PRAGMA locking_mode = EXCLUSIVE');
    return bytes;
  }

  snapshot(): Uint8Array {
    const settings = CONNECTION_PRAGMAS.map((name) => `PRAGMA ${name} = ${this.pragma(name)}`);
    const bytes = this.reconnect();
    for (const setting of settings) this.run(setting);
    return bytes;
  }

  erase(): void {
    this.close();
    this.database = new this.sqlJs.Database();
    this.disk.databaseBytes = 0;
  }

  close(): void {
    this.prepared.clear();
    this.maxPages = null;
    this.database.close();
  }

  private pragma(name: string): string {
    return String(this.run(`PRAGMA ${name}`)[0]?.[name]);
  }
}
