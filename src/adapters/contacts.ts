export interface DeviceContact {
  /** Unique on this device only. */
  id: string;
  givenName: string | null;
  familyName: string | null;
  company: string | null;
  phoneNumbers: string[];
}

export interface Contacts {
  /** Rejects without the contacts permission. */
  listContacts: () => Promise<DeviceContact[]>;
}
