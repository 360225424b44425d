import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { findRow } from '../rows';
import { enrollments, interactions, notes, people, pipelines, steps, tasks } from '../schema';
import type { Interaction, Note, Person, Task } from '../tables';
import { defineQuery } from './defineQuery';
import { personEnrollmentsQuery, type EnrollmentDetail } from './enrollments';

export interface PersonOverview {
  person: Person;
  enrollments: EnrollmentDetail[];
  lastInteraction: Interaction | undefined;
  /** Newest first. */
  openPrayers: Note[];
  /** The open task that is due first. A task without a date comes last. */
  nextTask: Task | undefined;
}

/** What to know before the next call, or null if the person is not on this device. */
export const personOverviewQuery = defineQuery(
  'personOverview',
  [enrollments, interactions, notes, people, pipelines, steps, tasks],
  async (db, personId: string): Promise<PersonOverview | null> => {
    const person = await findRow(db, 'people', personId);
    if (!person) return null;
    return {
      person,
      enrollments: await personEnrollmentsQuery.run(db, personId),
      lastInteraction: await findLastInteraction(db, personId),
      openPrayers: await listOpenPrayers(db, personId),
      nextTask: await findNextTask(db, personId),
    };
  },
);

function findLastInteraction(db: Db, personId: string) {
  return db
    .select()
    .from(interactions)
    .where(eq(interactions.personId, personId))
    .orderBy(desc(interactions.occurredAt), interactions.id)
    .limit(1)
    .get();
}

// Below, a unary plus keeps SQLite from choosing a church-wide index over the one on `personId`.

function listOpenPrayers(db: Db, personId: string) {
  return db
    .select()
    .from(notes)
    .where(and(eq(notes.personId, personId), sql`+${notes.prayerStatus} = 'open'`))
    .orderBy(desc(notes.createdAt), notes.id);
}

function findNextTask(db: Db, personId: string) {
  return db
    .select()
    .from(tasks)
    .where(and(eq(tasks.personId, personId), sql`+${tasks.done} = 0`))
    .orderBy(isNull(tasks.dueAt), tasks.dueAt, tasks.createdAt)
    .limit(1)
    .get();
}
