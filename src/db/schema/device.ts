/** The tables that stay on this device. A pull or a reset never replaces them. */
import { sql } from 'drizzle-orm';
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

/** A recording that has no voice note yet. */
export interface RecordingDraft {
  /** Where the system's recorder writes the file. It moves to the media directory once stopped. */
  recorderPath: string;
  durationMs: number;
  caption: string;
}

/** The photo and voice files on this device, and the state of their upload. */
export const mediaFiles = sqliteTable(
  'mediaFiles',
  {
    /** For a voice file, the id of its voice note. */
    id: text().primaryKey(),
    kind: text({ enum: ['photo', 'voice'] }).notNull(),
    personId: text().notNull(),
    /** The person's name, which may no longer be on the device. Empty for a download. */
    subject: text().notNull().default(''),
    /** The action that saved the file or, once it is uploaded, its key. Null for a download. */
    actionId: text(),
    /** When the member took or recorded it, on the server's clock. Empty for a download. */
    createdAt: text().notNull().default(''),
    /** Relative to the member's media directory. */
    fileName: text().notNull(),
    draft: text({ mode: 'json' }).$type<RecordingDraft>(),
    mediaKey: text(),
    uploadState: text({ enum: ['local', 'uploading', 'uploaded', 'failed'] }).notNull(),
    /** The number of failed attempts. */
    attemptCount: integer().notNull().default(0),
    /** When a failed upload is retried, or null if only the member can retry it. */
    nextAttemptAt: text(),
    errorCode: text(),
  },
  table => [
    index('mediaFiles_actionId').on(table.actionId),
    index('mediaFiles_mediaKey').on(table.mediaKey),
    index('mediaFiles_notUploaded')
      .on(table.actionId)
      .where(sql`"uploadState" <> 'uploaded'`),
  ],
);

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
