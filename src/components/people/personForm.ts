/** The values and rules that Quick capture and Person edit share. */
import type { Person } from '../../db/tables';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import {
  findPhoneRegion,
  formatPhoneNumber,
  normalizePhoneNumber,
  type Region,
} from '../../domain/phoneNumbers';
import { sanitizeOptionalText, sanitizeText } from '../../domain/text';
import type { PhoneValues } from '../form/PhoneField';
import {
  buildEmailSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  phoneSchema,
} from '../form/validation';

export interface PersonValues extends PhoneValues {
  firstName: string;
  lastName: string;
  email: string;
  socialHandle: string;
  socialNetwork: string | null;
  pinnedNote: string;
}

export const personFieldSchemas = {
  firstName: buildRequiredTextSchema(fieldLimits.PersonRow.firstName),
  lastName: buildTextSchema(fieldLimits.PersonRow.lastName),
  phone: phoneSchema,
  email: buildEmailSchema(fieldLimits.PersonRow.email),
  socialHandle: buildTextSchema(fieldLimits.PersonRow.socialHandle),
  pinnedNote: buildTextSchema(fieldLimits.PersonRow.pinnedNote),
};

/** Returns the form's values for `person`, or blank ones without it. */
export function buildPersonValues(deviceRegion: Region | null, person?: Person): PersonValues {
  const storedRegion = person?.phone ? findPhoneRegion(person.phone) : null;
  return {
    firstName: person?.firstName ?? '',
    lastName: person?.lastName ?? '',
    phone: person?.phone ? formatPhoneNumber(person.phone) : '',
    phoneRegion: storedRegion ?? deviceRegion,
    email: person?.email ?? '',
    socialHandle: person?.socialHandle ?? '',
    socialNetwork: person?.socialNetwork ?? null,
    pinnedNote: person?.pinnedNote ?? '',
  };
}

/** Converts the form's values to the fields of a person's row. */
export function parsePersonValues(values: PersonValues) {
  return {
    firstName: sanitizeText(values.firstName),
    lastName: sanitizeOptionalText(values.lastName),
    phone: normalizePhoneNumber(values.phone, values.phoneRegion),
    email: sanitizeOptionalText(values.email),
    socialHandle: sanitizeOptionalText(values.socialHandle),
    socialNetwork: values.socialNetwork,
    pinnedNote: sanitizeOptionalText(values.pinnedNote),
  } satisfies Partial<Person>;
}
