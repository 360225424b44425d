import { count } from 'drizzle-orm';
import { members, people } from '../schema';
import type { Member } from '../tables';
import { defineQuery } from './defineQuery';

export type MemberLoad = Member & { personCount: number };

/** Every member, inactive ones included, in alphabetical order. */
export const membersQuery = defineQuery('members', [members], async (db): Promise<Member[]> => {
  const rows = await db.select().from(members);
  return rows.sort((left, right) => left.displayName.localeCompare(right.displayName));
});

/** The members of `membersQuery`, each with the number of people assigned to them. */
export const memberLoadsQuery = defineQuery(
  'memberLoads',
  [members, people],
  async (db): Promise<MemberLoad[]> => {
    const loads = await db
      .select({ assigneeId: people.assigneeId, personCount: count() })
      .from(people)
      .groupBy(people.assigneeId);
    const countsByMemberId = new Map(loads.map(load => [load.assigneeId, load.personCount]));
    return (await membersQuery.run(db, undefined)).map(member => ({
      ...member,
      personCount: countsByMemberId.get(member.id) ?? 0,
    }));
  },
);
