import type { Contacts, DeviceContact } from '../../src/adapters/contacts';
import type { FakePermissions } from './permissions';
import { SAMPLE_CONTACTS } from './sampleContacts';

export interface FakeContacts extends Contacts {
  setContacts: (contacts: DeviceContact[]) => void;
  /** Limits access to the first `count` contacts. Each use of the access picker adds the next. */
  limitAccess: (count: number) => void;
}

export function createFakeContacts(permissions: FakePermissions): FakeContacts {
  let deviceContacts = SAMPLE_CONTACTS;
  let accessibleCount: number | undefined;
  return {
    setContacts(contacts) {
      deviceContacts = contacts;
    },
    limitAccess(count) {
      accessibleCount = count;
    },
    async listContacts() {
      permissions.assertGranted('contacts');
      return deviceContacts.slice(0, accessibleCount);
    },
    hasLimitedAccess: async () => accessibleCount !== undefined,
    async presentAccessPicker() {
      if (accessibleCount === undefined)
        throw new Error('the access picker requires limited access');
      accessibleCount += 1;
    },
  };
}
