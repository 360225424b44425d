import { members } from '../schema';
import type { Member } from '../tables';
import { defineQuery } from './defineQuery';

/** Every member, inactive ones included, in alphabetical order. */
export const membersQuery = defineQuery('members', [members], async (db): Promise<Member[]> => {
  const rows = await db.select().from(members);
  return rows.sort((left, right) => left.displayName.localeCompare(right.displayName));
});
