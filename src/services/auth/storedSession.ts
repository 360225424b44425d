import type { SecureStore } from '../../adapters/secureStore';
import type { Tokens } from '../api/types';

const SESSION_KEY = 'session';

export interface StoredSession {
  memberId: string;
  tokens: Tokens;
}

export async function loadJson<Value>(
  secureStore: SecureStore,
  key: string,
): Promise<Value | null> {
  const json = await secureStore.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

export function loadSession(secureStore: SecureStore): Promise<StoredSession | null> {
  return loadJson(secureStore, SESSION_KEY);
}

export function saveSession(secureStore: SecureStore, session: StoredSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
