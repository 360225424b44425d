import type { SqliteConnection } from '../adapters/sqlite';
import bundledMigrations from './migrations/bundle.json';
import { runTransaction } from './transaction';

/** Applies each migration that the file lacks. Each commits together with its `user_version`. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const rows = await connection.query('pragma user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, () =>
      connection.execute([...statements, `pragma user_version = ${index + 1};`].join('\n')),
    );
  }
}
