export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters and no result. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement, and returns each row as an array of values. */
  query: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  /** Rejects while the database is open. */
  deleteDatabase: (fileName: string) => Promise<void>;
}
