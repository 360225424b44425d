import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqliteValue } from '../sqlite';

export const nativeSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: sql => database.execAsync(sql),
      async query(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: fileName => deleteDatabaseAsync(fileName),
};
