import { desc, eq, inArray, sql } from 'drizzle-orm';
import { unionAll, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from '../database';
import { interactions, notes, stepChanges, tasks, voiceNotes } from '../schema';
import { syncedTables, type SyncedRow } from '../tables';
import { defineQuery, type PageParams } from './defineQuery';

type TimelineTableName = 'interactions' | 'notes' | 'stepChanges' | 'tasks' | 'voiceNotes';

export type TimelineEntry = {
  [Name in TimelineTableName]: { id: string; table: Name; time: string; row: SyncedRow<Name> };
}[TimelineTableName];

/** One page of a person's history, newest first. Only that page's rows are read in full. */
export const timelineQuery = defineQuery(
  'timeline',
  [interactions, notes, stepChanges, tasks, voiceNotes],
  async (db, params: { personId: string } & PageParams): Promise<TimelineEntry[]> => {
    const keys = await listEntryKeys(db, params);
    const rowsById = new Map<string, unknown>();
    for (const tableName of new Set(keys.map(key => key.table))) {
      const table = syncedTables[tableName];
      const ids = keys.filter(key => key.table === tableName).map(key => key.id);
      const rows = await db.select().from(table).where(inArray(table.id, ids));
      for (const row of rows) rowsById.set(row.id, row);
    }
    return keys.map(key => ({ ...key, row: rowsById.get(key.id) }) as TimelineEntry);
  },
);

function listEntryKeys(db: Db, { personId, limit, offset }: { personId: string } & PageParams) {
  const selectKeys = (tableName: TimelineTableName, timeColumn: SQLiteColumn) => {
    const table = syncedTables[tableName];
    return db
      .select({
        id: sql<string>`${table.id}`.as('id'),
        table: sql<TimelineTableName>`${tableName}`.as('table'),
        time: sql<string>`${timeColumn}`.as('time'),
      })
      .from(table)
      .where(eq(table.personId, personId));
  };
  return unionAll(
    selectKeys('interactions', interactions.occurredAt),
    selectKeys('notes', notes.createdAt),
    selectKeys('stepChanges', stepChanges.at),
    selectKeys('tasks', tasks.createdAt),
    selectKeys('voiceNotes', voiceNotes.createdAt),
  )
    .orderBy(desc(sql`time`), sql`id`)
    .limit(limit)
    .offset(offset);
}
