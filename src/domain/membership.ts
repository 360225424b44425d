export type Role = 'leader' | 'staff' | 'volunteer';

export interface Membership {
  memberId: string;
  displayName: string;
  email: string;
  role: Role;
  active: boolean;
  churchName: string;
}

/** Returns whether `role` is leader or staff, who see and manage the whole church. */
export function isManagerRole(role: Role): boolean {
  return role !== 'volunteer';
}

/** Returns the parts of a `Membership` that come from the member's row. */
export function pickMemberDetails(member: Omit<Membership, 'memberId' | 'churchName'>) {
  const { displayName, email, role, active } = member;
  return { displayName, email, role, active };
}
