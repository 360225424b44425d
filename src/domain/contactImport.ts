import type { AddressBookEntry } from './addressBook';
import { fieldLimits } from './fieldLimits.generated';
import type { PersonName } from './names';
import { normalizePhoneNumber, type Region } from './phoneNumbers';

/** All that leaves the phone of a chosen contact. */
export interface ContactValues extends PersonName {
  phone: string | null;
  deviceContactId: string | null;
}

export type KnownPerson = ContactValues & { id: string };

/** A skip that has `values` can be overruled by the member. */
export type ContactSkip =
  | { status: 'noName' | 'nameTooLong' }
  | { status: 'invalidPhone'; values: ContactValues }
  | { status: 'alreadyImported' | 'samePhone'; values: ContactValues; match: KnownPerson };

export type ImportOutcome = { entry: AddressBookEntry } & (
  { status: 'created'; personId: string } | ContactSkip
);

/** Finds a person by their contact id or their number, in constant time. */
export class DuplicateIndex {
  readonly peopleByContactId = new Map<string, KnownPerson>();
  readonly peopleByPhone = new Map<string, KnownPerson>();

  constructor(people: KnownPerson[]) {
    for (const person of people) this.addPerson(person);
  }

  addPerson(person: KnownPerson): void {
    if (person.deviceContactId) this.peopleByContactId.set(person.deviceContactId, person);
    if (person.phone) this.peopleByPhone.set(person.phone, person);
  }
}

/** Returns the valid numbers of `entry` in E.164. A person gets the first. */
export function listValidPhones(entry: AddressBookEntry, region: Region | null): string[] {
  return entry.phoneNumbers.flatMap(number => normalizePhoneNumber(number, region) ?? []);
}

/** Returns the person to create from `entry`, or why it is skipped. */
export function evaluateContact(
  entry: AddressBookEntry,
  region: Region | null,
  duplicates: DuplicateIndex,
): { status: 'new'; values: ContactValues } | ContactSkip {
  if (entry.name === null) return { status: 'noName' };
  if (exceedsNameLimits(entry.name)) return { status: 'nameTooLong' };
  const phones = listValidPhones(entry, region);
  const values = { ...entry.name, phone: phones[0] ?? null, deviceContactId: entry.id };

  const contactMatch = duplicates.peopleByContactId.get(entry.id);
  if (contactMatch) return { status: 'alreadyImported', values, match: contactMatch };
  const [phoneMatch] = phones.flatMap(phone => duplicates.peopleByPhone.get(phone) ?? []);
  if (phoneMatch) return { status: 'samePhone', values, match: phoneMatch };
  const hasOnlyInvalidPhones = phones.length === 0 && entry.phoneNumbers.length > 0;
  return { status: hasOnlyInvalidPhones ? 'invalidPhone' : 'new', values };
}

function exceedsNameLimits({ firstName, lastName }: PersonName): boolean {
  const limits = fieldLimits.PersonRow;
  return firstName.length > limits.firstName.max || (lastName ?? '').length > limits.lastName.max;
}
