import { eq, notInArray, sql } from 'drizzle-orm';
import { findRow } from '../rows';
import { people } from '../schema';
import type { Person } from '../tables';
import { defineQuery } from './defineQuery';

/** The columns that a row or a card needs in order to show a person. */
export const personSummaryColumns = {
  id: people.id,
  firstName: people.firstName,
  lastName: people.lastName,
  phone: people.phone,
  photoKey: people.photoKey,
  assigneeId: people.assigneeId,
  createdBy: people.createdBy,
  pinnedNote: people.pinnedNote,
  snoozedUntil: people.snoozedUntil,
};

export type PersonSummary = Pick<Person, keyof typeof personSummaryColumns>;

export const personQuery = defineQuery('person', [people], (db, personId: string) =>
  findRow(db, 'people', personId),
);

export const personByPhoneQuery = defineQuery(
  'personByPhone',
  [people],
  async (db, phone: string): Promise<PersonSummary | null> =>
    (await db.select(personSummaryColumns).from(people).where(eq(people.phone, phone)).get()) ??
    null,
);

/** Those of `personIds` that have no row on this device. */
export const missingPersonIdsQuery = defineQuery(
  'missingPersonIds',
  [people],
  async (db, personIds: string[]) => {
    // The ids are bound as one JSON value, because SQLite limits the number of parameters.
    const id = sql<string>`value`;
    const rows = await db
      .select({ id })
      .from(sql`json_each(${JSON.stringify(personIds)})`)
      .where(notInArray(id, db.select({ id: people.id }).from(people)));
    return rows.map(row => row.id);
  },
);
