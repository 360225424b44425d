import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { storedValues } from './schema';

export interface StoredValue<Value> {
  get: (db: Db) => Promise<Value | null>;
  set: (db: Db, value: Value) => Promise<void>;
  clear: (db: Db) => Promise<void>;
}

/** Defines one JSON value that this device keeps for the member. */
export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async get(db) {
      const row = await db.select().from(storedValues).where(eq(storedValues.key, key)).get();
      return row ? (row.value as Value) : null;
    },
    async set(db, value) {
      await db
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    },
    async clear(db) {
      await db.delete(storedValues).where(eq(storedValues.key, key));
    },
  };
}
