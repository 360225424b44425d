/** Lists and searches the device's contacts. It parses no phone number, because that is slow. */
import { getCountryCallingCode } from 'libphonenumber-js';
import type { DeviceContact } from '../adapters/contacts';
import { formatFullName, type PersonName } from './names';
import type { Region } from './phoneNumbers';
import { extractPhoneDigits, normalizeSearchText, splitSearchWords } from './searchText';
import { sanitizeText } from './text';

export interface AddressBookEntry {
  /** The `deviceContactId` of a person who is imported from this contact. */
  id: string;
  /** Null for a contact without a personal name, such as a company. */
  name: PersonName | null;
  /** The full name, or else the company, or else a number. */
  label: string;
  phoneNumbers: string[];
  searchName: string;
  /** The digits of each number, separated by commas. */
  searchDigits: string;
}

/**
 * Returns the contacts that have anything to show, in alphabetical order. `installationId` makes
 * their ids unique: Android's are small integers that mean someone else on another phone.
 */
export function buildAddressBook(
  contacts: DeviceContact[],
  installationId: string,
): AddressBookEntry[] {
  return contacts
    .map(contact => {
      const { company, phoneNumbers } = contact;
      const name = buildPersonName(contact);
      const label = name ? formatFullName(name) : joinWords(company) || joinWords(phoneNumbers[0]);
      return {
        id: `${installationId}:${contact.id}`,
        name,
        label,
        phoneNumbers: phoneNumbers.filter(number => number.trim() !== ''),
        searchName: normalizeSearchText(label),
        searchDigits: phoneNumbers.map(number => number.replace(/\(0\)|\D/g, '')).join(),
      };
    })
    .filter(entry => entry.label !== '')
    .sort(compareEntries);
}

/** Matches a label that contains every word of `query`, or a number that contains its digits. */
export function searchAddressBook(
  entries: AddressBookEntry[],
  query: string,
  region: Region | null,
): AddressBookEntry[] {
  const words = splitSearchWords(query);
  // A number of `region` is often stored without its calling code.
  const nationalQuery = region ? query.replace(`+${getCountryCallingCode(region)}`, '') : query;
  const digits = extractPhoneDigits(nationalQuery);
  return entries.filter(
    ({ searchName, searchDigits }) =>
      words.every(word => searchName.includes(word)) ||
      (digits !== null && searchDigits.includes(digits)),
  );
}

function buildPersonName({ givenName, middleName, familyName }: DeviceContact): PersonName | null {
  const firstName = joinWords(givenName, middleName);
  const lastName = joinWords(familyName);
  if (firstName) return { firstName, lastName: lastName || null };
  // A person requires a first name, so a last name alone takes its position.
  return lastName ? { firstName: lastName, lastName: null } : null;
}

function joinWords(...parts: (string | null | undefined)[]): string {
  return sanitizeText(parts.join(' ')).replace(/\s+/g, ' ');
}

/** Orders as the people list does, with the contacts that have no personal name last. */
function compareEntries(left: AddressBookEntry, right: AddressBookEntry): number {
  if ((left.name === null) !== (right.name === null)) return left.name === null ? 1 : -1;
  if (left.searchName === right.searchName) return 0;
  return left.searchName < right.searchName ? -1 : 1;
}
