/** What a leader or a staff member may change in the team. The server enforces the same rules. */
import type { Role } from './membership';

interface RoleHolder {
  email: string;
  role: Role;
}

export function canChangeRoles(actorRole: Role): boolean {
  return actorRole === 'leader';
}

/** Returns whether the actor may deactivate or reactivate a member who has `memberRole`. */
export function canChangeActivation(actorRole: Role, memberRole: Role): boolean {
  return canChangeRoles(actorRole) || memberRole !== 'leader';
}

/** Accepting an invite replaces the role of the deactivated member who has the same address. */
export function canChangeInvite(
  actorRole: Role,
  invite: RoleHolder,
  members: RoleHolder[],
): boolean {
  const previousRole = members.find(({ email }) => email === invite.email)?.role ?? 'volunteer';
  return canChangeRoles(actorRole) || (invite.role === 'volunteer' && previousRole === 'volunteer');
}
