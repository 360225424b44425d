import { desc, eq } from 'drizzle-orm';
import { notes, people } from '../schema';
import type { Note } from '../tables';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';

export interface OpenPrayer extends Pick<Note, 'id' | 'text' | 'byMemberId' | 'createdAt'> {
  person: PersonSummary;
}

/** The open prayer requests of everyone on this device, newest first. */
export const openPrayersQuery = defineQuery(
  'openPrayers',
  [notes, people],
  (db, { limit, offset }: PageParams): Promise<OpenPrayer[]> =>
    db
      .select({
        id: notes.id,
        text: notes.text,
        byMemberId: notes.byMemberId,
        createdAt: notes.createdAt,
        person: personSummaryColumns,
      })
      .from(notes)
      .innerJoin(people, eq(people.id, notes.personId))
      .where(eq(notes.prayerStatus, 'open'))
      .orderBy(desc(notes.createdAt), notes.id)
      .limit(limit)
      .offset(offset),
);
