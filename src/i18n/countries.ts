// Hermes has no Intl.DisplayNames.
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import i18n from 'i18next';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import type { Region } from '../domain/phoneNumbers';
import type { Language } from '.';

const CATALOGS: Record<Language, { countries: Partial<Record<Region, string | string[]>> }> = {
  en,
  es,
  fr,
};

export function getCountryName(region: Region): string {
  const names = CATALOGS[i18n.resolvedLanguage as Language].countries[region];
  return [names].flat()[0] ?? region;
}

export function listCountryOptions(): { value: Region; label: string; description: string }[] {
  const collator = new Intl.Collator(i18n.language);
  return getCountries()
    .map(region => ({
      value: region,
      label: getCountryName(region),
      description: `+${getCountryCallingCode(region)}`,
    }))
    .sort((left, right) => collator.compare(left.label, right.label));
}
