// Hermes has no Intl.PluralRules, and without it i18next applies English rules to every language.
import 'intl-pluralrules';
import { init } from 'i18next';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

export const resources = { en: { ...en }, es: { ...es }, fr: { ...fr } };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** Selects the first of `languageTags` that has a translation. Its region decides date formats. */
export function initializeI18n(languageTags: string[]): void {
  void init({
    resources,
    lng: languageTags.find(tag => tag.replace(/-.*/, '') in resources) ?? 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Text is rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
