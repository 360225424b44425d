/**
 * The tables that mirror the server, with its field names. Times are ISO 8601 strings in UTC.
 *
 * A child can arrive a page before its parent, so there are no foreign keys. A database file
 * belongs to one member of one church, so the rows do not repeat `churchId`.
 */
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const defineFlag = () => integer({ mode: 'boolean' }).notNull();

const defineClassificationTable = (name: string) =>
  sqliteTable(name, { id: text().primaryKey(), name: text().notNull(), archived: defineFlag() });

export const churches = sqliteTable('churches', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const members = sqliteTable('members', {
  id: text().primaryKey(),
  /** Null once the member has deleted their account. */
  authUid: text(),
  displayName: text().notNull(),
  email: text().notNull(),
  role: text({ enum: ['leader', 'staff', 'volunteer'] }).notNull(),
  active: defineFlag(),
});

export const categories = defineClassificationTable('categories');
export const homeGroups = defineClassificationTable('homeGroups');
export const departments = defineClassificationTable('departments');

export const pipelines = sqliteTable('pipelines', {
  id: text().primaryKey(),
  name: text().notNull(),
  order: integer().notNull(),
  archived: defineFlag(),
});

export const steps = sqliteTable('steps', {
  id: text().primaryKey(),
  pipelineId: text().notNull(),
  name: text().notNull(),
  order: integer().notNull(),
  actionNeeded: defineFlag(),
  staleAfterDays: integer(),
  archived: defineFlag(),
});

export const people = sqliteTable(
  'people',
  {
    id: text().primaryKey(),
    firstName: text().notNull(),
    lastName: text(),
    /** The full name after `normalizeSearchText`. It is derived on this device on every write. */
    searchName: text().notNull(),
    phone: text(),
    socialHandle: text(),
    socialNetwork: text(),
    email: text(),
    photoKey: text(),
    assigneeId: text(),
    categoryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    homeGroupId: text(),
    departmentId: text(),
    deviceContactId: text(),
    pinnedNote: text(),
    /** A calendar date, YYYY-MM-DD. */
    snoozedUntil: text(),
    imported: defineFlag(),
    /** Null for a person from a spreadsheet import. */
    createdBy: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  table => [
    index('people_searchName').on(table.searchName, table.id, table.phone),
    index('people_phone').on(table.phone),
  ],
);

export const enrollments = sqliteTable(
  'enrollments',
  {
    id: text().primaryKey(),
    personId: text().notNull(),
    pipelineId: text().notNull(),
    stepId: text().notNull(),
    enteredStepAt: text().notNull(),
    status: text({ enum: ['active', 'completed', 'left'] }).notNull(),
  },
  table => [
    index('enrollments_personId').on(table.personId),
    index('enrollments_pipelineId').on(table.pipelineId, table.status, table.personId),
    index('enrollments_stepId').on(table.stepId, table.status, table.enteredStepAt),
    index('enrollments_status').on(table.status, table.enteredStepAt),
  ],
);

export const stepChanges = sqliteTable(
  'stepChanges',
  {
    id: text().primaryKey(),
    personId: text().notNull(),
    enrollmentId: text().notNull(),
    fromStepId: text(),
    toStepId: text().notNull(),
    byMemberId: text().notNull(),
    at: text().notNull(),
  },
  table => [index('stepChanges_personId').on(table.personId)],
);

export const interactions = sqliteTable(
  'interactions',
  {
    id: text().primaryKey(),
    personId: text().notNull(),
    type: text({ enum: ['call', 'visit', 'meeting', 'message'] }).notNull(),
    occurredAt: text().notNull(),
    durationMin: integer(),
    summary: text(),
    callOutcome: text({ enum: ['reached', 'noAnswer', 'leftMessage'] }),
    byMemberId: text().notNull(),
  },
  table => [index('interactions_personId').on(table.personId, table.callOutcome)],
);

const defineRetractableColumns = () => ({
  id: text().primaryKey(),
  personId: text().notNull(),
  byMemberId: text().notNull(),
  createdAt: text().notNull(),
  retractedAt: text(),
  retractedBy: text(),
});

export const notes = sqliteTable(
  'notes',
  {
    ...defineRetractableColumns(),
    kind: text({ enum: ['note', 'comment', 'prayer'] }).notNull(),
    text: text().notNull(),
    prayerStatus: text({ enum: ['open', 'answered'] }),
  },
  table => [
    index('notes_personId').on(table.personId),
    index('notes_prayerStatus')
      .on(table.prayerStatus, table.createdAt)
      .where(sql`"prayerStatus" is not null`),
  ],
);

export const voiceNotes = sqliteTable(
  'voiceNotes',
  {
    ...defineRetractableColumns(),
    mediaKey: text(),
    durationSec: integer().notNull(),
    caption: text(),
  },
  table => [index('voiceNotes_personId').on(table.personId)],
);

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    personId: text(),
    title: text().notNull(),
    dueAt: text(),
    reminderMinutesBefore: integer(),
    assigneeId: text().notNull(),
    done: defineFlag(),
    doneAt: text(),
    createdAt: text().notNull(),
  },
  table => [
    index('tasks_personId').on(table.personId),
    index('tasks_dueAt').on(table.done, table.dueAt),
    index('tasks_assigneeId').on(table.assigneeId, table.done, table.dueAt),
  ],
);
