import { isManagerRole, type Role } from './membership';

/** Returns the `activeMembers` who can be assigned a task about `person`: those who see them. */
export function listTaskAssignees<Member extends { id: string; role: Role }>(
  activeMembers: Member[],
  person: { assigneeId: string | null; createdBy: string | null } | null,
): Member[] {
  if (person === null) return activeMembers;
  return activeMembers.filter(
    ({ id, role }) => isManagerRole(role) || id === person.assigneeId || id === person.createdBy,
  );
}

export function isTaskOverdue(task: { done: boolean; dueAt: string | null }, now: string): boolean {
  return !task.done && task.dueAt !== null && task.dueAt < now;
}
