import { inArray } from 'drizzle-orm';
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

/** Lists everyone's id, in alphabetical order. */
export async function listPersonIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: people.id })
    .from(people)
    .orderBy(people.searchName, people.id);
  return rows.map(row => row.id);
}

/** Reads the people with `personIds` in alphabetical order, and the rows that they refer to. */
export async function readExportRows(db: Db, personIds: string[]) {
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
      .where(inArray(people.id, personIds))
      .orderBy(people.searchName, people.id),
    enrollments: await db
      .select()
      .from(enrollments)
      .where(inArray(enrollments.personId, personIds))
      .orderBy(enrollments.enteredStepAt),
  };
}

/** Reads the whole timelines of the people with `personIds`, with one query a table. */
export async function readTimelineRows(db: Db, personIds: string[]) {
  return {
    stepChanges: await db
      .select()
      .from(stepChanges)
      .where(inArray(stepChanges.personId, personIds)),
    interactions: await db
      .select()
      .from(interactions)
      .where(inArray(interactions.personId, personIds)),
    notes: await db.select().from(notes).where(inArray(notes.personId, personIds)),
    voiceNotes: await db.select().from(voiceNotes).where(inArray(voiceNotes.personId, personIds)),
    tasks: await db.select().from(tasks).where(inArray(tasks.personId, personIds)),
  };
}
