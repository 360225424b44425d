import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { extractPhoneDigits, splitSearchWords } from '../../domain/searchText';
import { findRow } from '../rows';
import { people } from '../schema';
import type { Person } from '../tables';
import { defineQuery, type PageParams } from './defineQuery';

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

/** Matches people whose name contains every word of `search`, or whose phone has its digits. */
function buildSearchCondition(search: string): SQL | undefined {
  const digits = extractPhoneDigits(search);
  return or(
    and(...splitSearchWords(search).map(word => sql`instr(${people.searchName}, ${word})`)),
    digits === null ? undefined : sql`instr(${people.phone}, ${digits})`,
  );
}

export const peopleQuery = defineQuery(
  'people',
  [people],
  (db, { search, limit, offset }: { search: string } & PageParams): Promise<PersonSummary[]> =>
    db
      .select(personSummaryColumns)
      .from(people)
      .where(buildSearchCondition(search))
      .orderBy(people.searchName, people.id)
      .limit(limit)
      .offset(offset),
);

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
