/** Sessions that have ended while their member's copy of the church's data is still on the device. */
import type { SecureStore } from '../../adapters/secureStore';
import { findAccessLoss, type AccessLoss } from '../api/authorizedClient';
import type { HttpClient } from '../api/httpClient';
import { loadJson, type StoredSession } from './storedSession';

// The secure store can neither list its keys nor hold more than 2 KB under one.
const MEMBER_IDS_KEY = 'endedSessions';

export interface EndedSession extends StoredSession {
  email: string;
}

export function findEndedSession(
  secureStore: SecureStore,
  memberId: string,
): Promise<EndedSession | null> {
  return loadJson(secureStore, getSessionKey(memberId));
}

export async function listEndedSessions(secureStore: SecureStore): Promise<EndedSession[]> {
  const memberIds = await loadMemberIds(secureStore);
  const sessions = await Promise.all([...memberIds].map(id => findEndedSession(secureStore, id)));
  return sessions.filter(session => session !== null);
}

export async function saveEndedSession(
  secureStore: SecureStore,
  session: EndedSession,
): Promise<void> {
  await saveMemberIds(secureStore, (await loadMemberIds(secureStore)).add(session.memberId));
  await secureStore.setItem(getSessionKey(session.memberId), JSON.stringify(session));
}

export async function deleteEndedSession(
  secureStore: SecureStore,
  memberId: string,
): Promise<void> {
  await secureStore.deleteItem(getSessionKey(memberId));
  const memberIds = await loadMemberIds(secureStore);
  if (memberIds.delete(memberId)) await saveMemberIds(secureStore, memberIds);
}

/** Asks the server why `session` has no access. Returns null if the server gives no reason. */
export function fetchAccessLoss(
  http: HttpClient,
  session: EndedSession,
): Promise<AccessLoss | null> {
  const body = { refreshToken: session.tokens.refreshToken };
  return http
    .request(client => client.POST('/auth/refresh', { body }))
    .then(() => null, findAccessLoss);
}

function getSessionKey(memberId: string): string {
  return `endedSession.${memberId}`;
}

async function loadMemberIds(secureStore: SecureStore): Promise<Set<string>> {
  return new Set(await loadJson<string[]>(secureStore, MEMBER_IDS_KEY));
}

function saveMemberIds(secureStore: SecureStore, memberIds: Set<string>): Promise<void> {
  return secureStore.setItem(MEMBER_IDS_KEY, JSON.stringify([...memberIds]));
}
