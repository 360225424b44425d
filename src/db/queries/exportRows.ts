import { eq } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from '../database';
import {
  enrollments,
  interactions,
  members,
  notes,
  people,
  stepChanges,
  syncState,
  tasks,
  voiceNotes,
} from '../schema';
import { getSyncState } from '../syncState';
import { syncedTables } from '../tables';
import { CLASSIFICATION_TABLE_NAMES } from './classifications';
import { defineQuery } from './defineQuery';

export type ExportRows = Awaited<ReturnType<typeof readExportRows>>;
export type TimelineRows = Awaited<ReturnType<typeof readTimelineRows>>;

const NAMED_TABLE_NAMES = [...CLASSIFICATION_TABLE_NAMES, 'pipelines', 'steps'] as const;

export const exportStatusQuery = defineQuery('exportStatus', [people, syncState], async db => ({
  personCount: await db.$count(people),
  lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
}));

/** Reads the person `personId`, or everyone in alphabetical order, with the rows they refer to. */
export async function readExportRows(db: Db, personId?: string) {
  const namesById = new Map<string | null, string>();
  for (const tableName of NAMED_TABLE_NAMES) {
    const rows = await db.select().from(syncedTables[tableName]);
    for (const { id, name } of rows) namesById.set(id, name);
  }
  return {
    namesById,
    members: await db.select().from(members),
    people: await db
      .select()
      .from(people)
      .where(matchPerson(people.id, personId))
      .orderBy(people.searchName, people.id),
    enrollments: await db
      .select()
      .from(enrollments)
      .where(matchPerson(enrollments.personId, personId))
      .orderBy(enrollments.enteredStepAt),
  };
}

/** Reads the whole timeline of the person `personId`, or of everyone, with one query a table. */
export async function readTimelineRows(db: Db, personId?: string) {
  return {
    stepChanges: await db
      .select()
      .from(stepChanges)
      .where(matchPerson(stepChanges.personId, personId)),
    interactions: await db
      .select()
      .from(interactions)
      .where(matchPerson(interactions.personId, personId)),
    notes: await db.select().from(notes).where(matchPerson(notes.personId, personId)),
    voiceNotes: await db
      .select()
      .from(voiceNotes)
      .where(matchPerson(voiceNotes.personId, personId)),
    tasks: await db.select().from(tasks).where(matchPerson(tasks.personId, personId)),
  };
}

function matchPerson(column: SQLiteColumn, personId: string | undefined) {
  return personId === undefined ? undefined : eq(column, personId);
}
