import type { SqliteConnection } from '../adapters/sqlite';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await operation();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk, and then rejects this.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
