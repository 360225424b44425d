/** Reads and writes synced rows by table name. Nothing here adds to the outbox. */
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { SqliteValue } from '../adapters/sqlite';
import { formatFullName } from '../domain/names';
import { normalizeSearchText } from '../domain/searchText';
import type { Db } from './database';
import {
  SYNCED_TABLE_NAMES,
  syncedTables,
  type Person,
  type RowMutation,
  type SyncedRow,
  type SyncedTableName,
} from './tables';

/** Each statement is one native call, and SQLite binds at most 32,766 values to it. */
const ROWS_PER_STATEMENT = 250;

export async function findRow<Name extends SyncedTableName>(
  db: Db,
  tableName: Name,
  id: string,
): Promise<SyncedRow<Name> | null> {
  const table = syncedTables[tableName];
  const row = await db.select().from(table).where(eq(table.id, id)).get();
  return (row as SyncedRow<Name> | undefined) ?? null;
}

export async function upsertRows<Name extends SyncedTableName>(
  db: Db,
  tableName: Name,
  rows: readonly SyncedRow<Name>[],
): Promise<void> {
  const columns = Object.values<SQLiteColumn>(getTableColumns(syncedTables[tableName]));
  const columnList = columns.map(column => `"${column.name}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const values: SqliteValue[] = [];
    for (const row of batch) {
      for (const column of columns) values.push(getColumnValue(column, row));
    }
    const tuples = batch.map(() => placeholders).join();
    await db.runSql(`replace into "${tableName}" (${columnList}) values ${tuples}`, values);
  }
}

function getColumnValue(column: SQLiteColumn, row: Record<string, unknown>): SqliteValue {
  if (column === syncedTables.people.searchName) {
    return normalizeSearchText(formatFullName(row as Person));
  }
  const value = row[column.name] ?? null;
  return value === null ? null : (column.mapToDriverValue(value) as SqliteValue);
}

/** Deletes the rows with `ids`. Deleting a person deletes every row that belongs to them. */
export async function deleteRows(db: Db, tableName: SyncedTableName, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.delete(syncedTables[tableName]).where(inArray(syncedTables[tableName].id, ids));
  if (tableName !== 'people') return;
  for (const table of Object.values(syncedTables)) {
    if ('personId' in table) await db.delete(table).where(inArray(table.personId, ids));
  }
}

export async function deleteAllRows(db: Db): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) await db.delete(syncedTables[tableName]);
}

/** Applies `mutation` to the local rows. An update of a missing row does nothing. */
export async function applyMutation(db: Db, { table, op, fields }: RowMutation): Promise<void> {
  if (op === 'delete') return deleteRows(db, table, [fields.id]);
  if (op === 'create') return upsertRows(db, table, [fields]);
  const row = await findRow(db, table, fields.id);
  if (row) await upsertRows(db, table, [{ ...row, ...fields }]);
}
