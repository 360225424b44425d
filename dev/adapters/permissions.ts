import type { PermissionKind, Permissions, PermissionStatus } from '../../src/adapters/permissions';
import type { FakeStorage } from './storage';

export interface FakePermissions extends Permissions {
  requestedKinds: PermissionKind[];
  setStatus: (kind: PermissionKind, status: PermissionStatus) => void;
  /** Sets the user's answer to the next prompts. By default they grant the first prompt only. */
  setPromptResult: (kind: PermissionKind, status: PermissionStatus) => void;
  /** Throws unless `kind` is granted, as a native module does. */
  assertGranted: (kind: PermissionKind) => void;
}

export function createFakePermissions(storage: FakeStorage): FakePermissions {
  const requestedKinds: PermissionKind[] = [];
  const promptResults = new Map<PermissionKind, PermissionStatus>();
  const getStatus = (kind: PermissionKind) =>
    (storage.getItem(`permission.${kind}`) ?? 'undetermined') as PermissionStatus;
  const setStatus = (kind: PermissionKind, status: PermissionStatus) =>
    storage.setItem(`permission.${kind}`, status);

  return {
    requestedKinds,
    setStatus,
    setPromptResult: (kind, status) => promptResults.set(kind, status),
    getStatus: async kind => getStatus(kind),
    async requestPermission(kind) {
      requestedKinds.push(kind);
      if (getStatus(kind) === 'undetermined') setStatus(kind, promptResults.get(kind) ?? 'granted');
      else if (getStatus(kind) === 'denied') setStatus(kind, promptResults.get(kind) ?? 'denied');
      return getStatus(kind);
    },
    assertGranted(kind) {
      if (getStatus(kind) !== 'granted') {
        throw new Error(`permission ${kind} must be granted, received ${getStatus(kind)}`);
      }
    },
  };
}
