import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Membership } from '../domain/membership';
import type { Workspace } from '../services/workspace';

export type SessionState =
  | { status: 'loading' }
  /** The stored session could not be read, which does not mean that there is none. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason?: 'expired' | 'revoked' }
  | { status: 'signedIn'; workspace: Workspace; membership: Membership };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}
