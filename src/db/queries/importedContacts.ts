import { isNotNull, or } from 'drizzle-orm';
import type { KnownPerson } from '../../domain/contactImport';
import type { Db } from '../database';
import { people } from '../schema';
import { defineQuery } from './defineQuery';

const { id, firstName, lastName, phone, deviceContactId } = people;

export const importedContactIdsQuery = defineQuery('importedContactIds', [people], async db => {
  const rows = await db.select({ deviceContactId }).from(people).where(isNotNull(deviceContactId));
  return new Set(rows.map(row => row.deviceContactId));
});

/** Lists the people of whom a contact can be a duplicate. */
export function listKnownPeople(db: Db): Promise<KnownPerson[]> {
  return db
    .select({ id, firstName, lastName, phone, deviceContactId })
    .from(people)
    .where(or(isNotNull(phone), isNotNull(deviceContactId)));
}
