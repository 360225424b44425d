/** The tables that stay on this device. A pull or a reset never replaces them. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MutationFields, WritableTableName } from '../tables';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    /** Shared by the mutations of one user action, which count and display as one change. */
    actionId: text().notNull(),
    table: text().$type<WritableTableName>().notNull(),
    op: text({ enum: ['create', 'update', 'delete'] }).notNull(),
    fields: text({ mode: 'json' }).$type<MutationFields>().notNull(),
    clientTime: text().notNull(),
    personId: text(),
    /** The name of the person or row concerned, which may no longer be on the device. */
    subject: text().notNull(),
    status: text({ enum: ['pending', 'rejected'] }).notNull(),
    errorCode: text(),
  },
  table => [index('outbox_status').on(table.status)],
);

/** The photo and voice files on this device, and the state of their upload. */
export const mediaFiles = sqliteTable('mediaFiles', {
  /** For a voice file, the id of its voice note. */
  id: text().primaryKey(),
  kind: text({ enum: ['photo', 'voice'] }).notNull(),
  personId: text().notNull(),
  /** The action that saved the file, or null for a download. */
  actionId: text(),
  /** Relative to the media directory, because the absolute path changes when iOS updates the app. */
  fileName: text().notNull(),
  mediaKey: text(),
  uploadState: text({ enum: ['local', 'uploading', 'uploaded', 'failed'] }).notNull(),
  attemptCount: integer().notNull(),
  nextAttemptAt: text(),
  errorCode: text(),
});

/** The tasks that the member exports to this device's calendar. */
export const calendarExports = sqliteTable('calendarExports', {
  taskId: text().primaryKey(),
  /** False once the member turns the export off, until the event has been removed. */
  enabled: integer({ mode: 'boolean' }).notNull(),
  calendarEventId: text(),
  /** The event as last written, as JSON, to detect when it needs an update. */
  writtenEvent: text(),
});

export const storedValues = sqliteTable('storedValues', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** One row, created at sign-in. It is apart from `storedValues` because every sync writes it. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  cursor: text(),
  /** When a pull last reached the end, or null while a pull from the beginning is incomplete. */
  lastSyncedAt: text(),
  lastServerTimeMs: integer().notNull().default(0),
  /** The server's clock minus this device's. */
  clockOffsetMs: integer().notNull().default(0),
});
