import type { Contacts, DeviceContact } from '../../src/adapters/contacts';
import type { FakePermissions } from './permissions';

export interface FakeContacts extends Contacts {
  setContacts: (contacts: DeviceContact[]) => void;
}

export function createFakeContacts(permissions: FakePermissions): FakeContacts {
  let deviceContacts: DeviceContact[] = [];
  return {
    setContacts(contacts) {
      deviceContacts = contacts;
    },
    async listContacts() {
      permissions.assertGranted('contacts');
      return deviceContacts;
    },
  };
}
