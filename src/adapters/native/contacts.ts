import { Contact, ContactField, getPermissionsAsync } from 'expo-contacts';
import type { Contacts } from '../contacts';

const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
] as const;

export const nativeContacts: Contacts = {
  async listContacts() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(contact => ({
      id: contact.id,
      givenName: contact.givenName ?? null,
      middleName: contact.middleName ?? null,
      familyName: contact.familyName ?? null,
      company: contact.company ?? null,
      phoneNumbers: (contact.phones ?? []).flatMap(phone => phone.number ?? []),
    }));
  },
  hasLimitedAccess: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
};
