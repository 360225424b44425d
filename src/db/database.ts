import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Sqlite, SqliteConnection, SqliteValue } from '../adapters/sqlite';
import { createEmitter } from '../utils/emitter';
import { applyMigrations } from './migrate';
import type { LocalQuery } from './queries/defineQuery';
import { runTransaction } from './transaction';

/** Drizzle's query builder. It is valid only inside the `read` or `write` call that provides it. */
export type Db = SqliteRemoteDatabase & {
  /** Runs SQL without the query builder, whose cost per value matters for a page of rows. */
  runSql: SqliteConnection['query'];
};

// `secure_delete` overwrites deleted rows. The checkpoint interval spans several pull pages, each
// of which rewrites much of every index.
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma wal_autocheckpoint = 16384;
  pragma secure_delete = on;
  pragma busy_timeout = 5000;
  pragma cache_size = -32768;
`;

const WRITTEN_TABLE_PATTERN = /^(?:insert into|replace into|update|delete from) "(\w+)"/;

/**
 * One member's SQLite file. Every operation holds one mutex, because statements on a shared
 * connection would otherwise join an unrelated transaction and roll back with it.
 */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly changes = createEmitter<ReadonlySet<string>>();
  private readonly db: Db;
  private writtenTables = new Set<string>();

  /** Calls the listener after each commit, with the names of the tables written. */
  readonly subscribe = this.changes.subscribe;

  static async open(sqlite: Sqlite, fileName: string): Promise<LocalDatabase> {
    const connection = await sqlite.openDatabase(fileName);
    try {
      await connection.execute(CONNECTION_PRAGMAS);
      await applyMigrations(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new LocalDatabase(connection);
  }

  private constructor(private readonly connection: SqliteConnection) {
    const runSql: Db['runSql'] = (sql, parameters) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) this.writtenTables.add(tableName);
      return connection.query(sql, parameters);
    };
    const queryBuilder = drizzle(async (sql, parameters: SqliteValue[], method) => {
      const rows = await runSql(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    });
    this.db = Object.assign(queryBuilder, { runSql });
  }

  read<Result>(operation: (db: Db) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.db));
  }

  runQuery<Params, Result>(query: LocalQuery<Params, Result>, params: Params): Promise<Result> {
    return this.read(db => query.run(db, params));
  }

  /**
   * Runs `operation` in one transaction, which survives a power loss once it has committed.
   * Calling `read` or `write` inside it deadlocks.
   */
  write<Result>(operation: (db: Db) => Promise<Result>): Promise<Result> {
    return this.commit('full', operation);
  }

  /** Like `write`, without waiting for the disk: for a write that sync repeats if it is lost. */
  writeRepeatable(operation: (db: Db) => Promise<void>): Promise<void> {
    return this.commit('normal', operation);
  }

  /** Empties the write-ahead log, which otherwise keeps copies of deleted rows. */
  truncateLog(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.connection.execute('pragma wal_checkpoint(truncate)'),
    );
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async commit<Result>(
    synchronous: 'full' | 'normal',
    operation: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    const writtenTables = new Set<string>();
    const result = await this.mutex.runExclusive(async () => {
      this.writtenTables = writtenTables;
      await this.connection.execute(`pragma synchronous = ${synchronous}`);
      return runTransaction(this.connection, () => operation(this.db));
    });
    this.changes.emit(writtenTables);
    return result;
  }
}
