import { eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Db } from '../database';
import { members } from '../schema';

/** `mine` includes the rows that have no active assignee, which nobody else would attend to. */
export type AssigneeScope = 'mine' | 'everyone';

export interface ScopeParams {
  memberId: string;
  scope: AssigneeScope;
}

export function buildScopeCondition(
  db: Db,
  assigneeId: SQLiteColumn,
  { memberId, scope }: ScopeParams,
): SQL | undefined {
  if (scope === 'everyone') return undefined;
  return or(eq(assigneeId, memberId), buildUnassignedCondition(db, assigneeId));
}

/** Matches the rows that have no assignee or an inactive one. */
export function buildUnassignedCondition(db: Db, assigneeId: SQLiteColumn): SQL | undefined {
  const inactiveIds = db.select({ id: members.id }).from(members).where(eq(members.active, false));
  return or(isNull(assigneeId), inArray(assigneeId, inactiveIds));
}
