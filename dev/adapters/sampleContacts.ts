import type { DeviceContact } from '../../src/adapters/contacts';

export function buildDeviceContact(values: Partial<DeviceContact> = {}): DeviceContact {
  return {
    id: values.id ?? crypto.randomUUID(),
    givenName: null,
    middleName: null,
    familyName: null,
    company: null,
    phoneNumbers: [],
    ...values,
  };
}

/** Invented contacts, with numbers from the ranges that are reserved for fiction. */
export const SAMPLE_CONTACTS = [
  { givenName: 'Naomi', familyName: 'Adeyemi', phoneNumbers: ['+1 (312) 555-0171'] },
  { givenName: 'Caleb', familyName: 'Brandt', phoneNumbers: ['(312) 555-0172'] },
  { givenName: 'Miriam', familyName: 'Brandt', phoneNumbers: ['312-555-0172'] },
  { givenName: 'Élodie', familyName: 'Marchand', phoneNumbers: ['+33 1 99 00 12 34'] },
  { givenName: 'María', middleName: 'José', familyName: 'Ibarra', phoneNumbers: ['+13125550173'] },
  { givenName: 'Fergus', familyName: 'O’Rourke', phoneNumbers: ['+44 (0)20 7946 0321'] },
  { givenName: 'Hye-jin', familyName: 'Seo', phoneNumbers: ['+1 312 555 0174', '+1 312 555 0175'] },
  { givenName: 'Tobias', phoneNumbers: ['+1 312 555 0176'] },
  { familyName: 'Whitlock', phoneNumbers: ['+1 312 555 0177'] },
  { givenName: 'Lydia', familyName: 'Kowalczyk' },
  { givenName: 'Darius', familyName: 'Penn', phoneNumbers: ['555-017'] },
  { company: 'Lakeside Plumbing', phoneNumbers: ['+1 312 555 0178'] },
].map((values, index) => buildDeviceContact({ ...values, id: String(index + 1) }));
