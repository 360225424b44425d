import { rmSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Sqlite, SqliteConnection, SqliteValue } from '../../src/adapters/sqlite';

export interface NodeSqlite extends Sqlite {
  directory: string;
  /** While true, every commit fails as it does on a full disk. */
  isDiskFull: boolean;
}

/** Real SQLite files in `directory`, for tests and benchmarks. */
export function createNodeSqlite(directory: string): NodeSqlite {
  const openFileNames = new Set<string>();

  function openConnection(fileName: string): SqliteConnection {
    const database = new DatabaseSync(path.join(directory, fileName), { returnArrays: true });
    const statements = new Map<string, StatementSync>();
    openFileNames.add(fileName);
    return {
      async execute(sql) {
        if (sqlite.isDiskFull && sql === 'commit') throw new Error('database or disk is full');
        database.exec(sql);
      },
      async query(sql, parameters) {
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        return statement.all(...parameters) as unknown as SqliteValue[][];
      },
      async close() {
        database.close();
        openFileNames.delete(fileName);
      },
    };
  }

  const sqlite: NodeSqlite = {
    directory,
    isDiskFull: false,
    openDatabase: async fileName => openConnection(fileName),
    async deleteDatabase(fileName) {
      if (openFileNames.has(fileName)) throw new Error(`database ${fileName} is still open`);
      rmSync(path.join(directory, fileName));
    },
  };
  return sqlite;
}
