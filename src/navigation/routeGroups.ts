import type { SessionState } from '../stores/sessionStore';

export const ROUTE_GROUPS = ['(app)', '(auth)', 'no-membership'] as const;

/** Returns the one part of the route tree that the session may open. */
export function getAllowedRouteGroup(session: SessionState): (typeof ROUTE_GROUPS)[number] {
  if (session.status !== 'signedIn') return '(auth)';
  return session.membership.active ? '(app)' : 'no-membership';
}
