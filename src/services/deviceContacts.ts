import { Mutex } from 'async-mutex';
import type { Adapters } from '../adapters';
import { buildAddressBook, type AddressBookEntry } from '../domain/addressBook';

export interface AddressBook {
  entries: AddressBookEntry[];
  hasLimitedAccess: boolean;
}

/** In the secure store, which outlives a sign-out and is never restored to another phone. */
const INSTALLATION_ID_KEY = 'installationId';
const installationIdMutex = new Mutex();

/** Reads the device's contacts into memory. Nothing of them is stored or sent. */
export async function loadAddressBook(adapters: Adapters): Promise<AddressBook> {
  const { contacts } = adapters;
  return {
    entries: buildAddressBook(await contacts.listContacts(), await getInstallationId(adapters)),
    hasLimitedAccess: await contacts.hasLimitedAccess(),
  };
}

function getInstallationId({ device, secureStore }: Adapters): Promise<string> {
  return installationIdMutex.runExclusive(async () => {
    const storedId = await secureStore.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) return storedId;
    const newId = device.generateId();
    await secureStore.setItem(INSTALLATION_ID_KEY, newId);
    return newId;
  });
}
