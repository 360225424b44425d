/** Phone numbers. The server has the same rule; fixtures/phone-numbers.json tests both. */
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

export type Region = CountryCode;

/** A plus sign and 15 digits. Some national plans, such as Germany's, allow longer numbers. */
const MAX_E164_LENGTH = 16;

export function parseRegion(regionCode: string | null): Region | null {
  return regionCode !== null && isSupportedCountry(regionCode) ? regionCode : null;
}

/** Returns `text` in E.164, reading a national number in `region`, or null if it is invalid. */
export function normalizePhoneNumber(text: string, region: Region | null): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, region ?? undefined);
  if (!phoneNumber?.isValid()) return null;
  return phoneNumber.number.length <= MAX_E164_LENGTH ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

export function findPhoneRegion(e164Number: string): Region | null {
  return parsePhoneNumberFromString(e164Number)?.country ?? null;
}

/** Returns the national digits of an international number, and any other `text` unchanged. */
export function removeCallingCode(text: string): string {
  return parsePhoneNumberFromString(text)?.nationalNumber ?? text;
}
