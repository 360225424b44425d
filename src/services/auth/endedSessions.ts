/** Sessions that have ended while their member's synced rows or unsent changes are on the device. */
import type { Adapters } from '../../adapters';
import type { SecureStore } from '../../adapters/secureStore';
import { hasUnsentChanges } from '../../db/queries/sync';
import { AuthorizedClient, findAccessLoss, type AccessLoss } from '../api/authorizedClient';
import type { HttpClient } from '../api/httpClient';
import { Workspace } from '../workspace';
import { openMemberDatabase } from './memberDatabase';
import { loadJson, type StoredSession } from './storedSession';

// The secure store can neither list its keys nor hold more than 2 KB under one.
const MEMBER_IDS_KEY = 'endedSessions';

export interface EndedSession extends StoredSession {
  email: string;
  /** True once the member's deactivation has cleared everything but their unsent changes. */
  isDeactivated: boolean;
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

/** Clears the church's data, and deletes `session` unless a deactivated member has unsent changes. */
export async function clearEndedSession(
  adapters: Adapters,
  http: HttpClient,
  session: EndedSession,
  loss: Exclude<AccessLoss, 'expired'>,
): Promise<void> {
  const { memberId, tokens } = session;
  const api = new AuthorizedClient({ http, tokens, async saveTokens() {}, onAccessLoss() {} });
  const database = await openMemberDatabase(adapters, memberId);
  const workspace = new Workspace({ memberId, adapters, api, database });
  try {
    await (loss === 'revoked' ? workspace.clearChurchData() : workspace.deactivateMembership());
    if (loss === 'noMembership' && (await database.read(hasUnsentChanges))) {
      await saveEndedSession(adapters.secureStore, { ...session, isDeactivated: true });
    } else {
      await deleteEndedSession(adapters.secureStore, memberId);
    }
  } finally {
    await database.close();
  }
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
