import { t } from 'i18next';
import { initializeI18n, resources } from '.';

/** Maps each key to the names of its placeholders. */
function describeCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, [...new Set(value.match(/{{(?!count}})\w+}}/g))].sort()]]
      : describeCatalog(value, `${prefix}${key}.`),
  );
}

test.each(['es', 'fr'])('%s has the keys and placeholders of English', language => {
  expect(Object.fromEntries(describeCatalog(resources[language]))).toEqual(
    Object.fromEntries(describeCatalog(resources.en)),
  );
});

test.each([
  [['fr-CA'], 'Enregistrer'],
  [['de-DE', 'es-MX', 'en-US'], 'Guardar'],
  [['de-DE'], 'Save'],
])('the device languages %j select "%s"', (languageTags, expected) => {
  initializeI18n(languageTags);

  expect(t('actions.save')).toBe(expected);
});
