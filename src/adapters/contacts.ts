/** A part of a name that the contact lacks is null or, on iOS, empty. */
export interface DeviceContact {
  /** Unique on this device only. */
  id: string;
  givenName: string | null;
  middleName: string | null;
  familyName: string | null;
  company: string | null;
  /** As the member typed them. */
  phoneNumbers: string[];
}

export interface Contacts {
  /** Rejects without the contacts permission. */
  listContacts: () => Promise<DeviceContact[]>;
  /** From iOS 18, the member can grant the permission for some contacts only. */
  hasLimitedAccess: () => Promise<boolean>;
  /** Lets the member grant access to more contacts. Call it only with limited access. */
  presentAccessPicker: () => Promise<void>;
}
