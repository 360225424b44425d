import type { SecureStore } from '../../adapters/secureStore';
import type { Tokens } from '../api/types';

const SESSION_KEY = 'session';

export interface StoredSession {
  memberId: string;
  tokens: Tokens;
}

export async function loadSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const json = await secureStore.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export function saveSession(secureStore: SecureStore, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
