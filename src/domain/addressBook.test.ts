import { buildDeviceContact } from '../../dev/adapters/sampleContacts';
import { buildAddressBook, searchAddressBook } from './addressBook';

const buildEntries = (...contacts) => buildAddressBook(contacts.map(buildDeviceContact), 'phone');
const listLabels = entries => entries.map(entry => entry.label);

test.each([
  [
    { givenName: ' Anna ', familyName: 'van  Dijk' },
    { firstName: 'Anna', lastName: 'van Dijk' },
  ],
  [
    { givenName: 'María', middleName: 'José' },
    { firstName: 'María José', lastName: null },
  ],
  [
    { givenName: '', familyName: 'Whitlock' },
    { firstName: 'Whitlock', lastName: null },
  ],
  [
    { givenName: 'Anna\u0000', familyName: 'King\ud83d' },
    { firstName: 'Anna', lastName: 'King\ufffd' },
  ],
  [{ givenName: '\u0085', familyName: '', company: 'Bakery' }, null],
  [{ givenName: '', familyName: '', company: 'Lakeside Plumbing' }, null],
])('the contact %j has the name %j', (contact, expectedName) => {
  expect(buildEntries(contact)[0].name).toEqual(expectedName);
});

test('contacts are sorted without case or accents, and those without a name come last', () => {
  const entries = buildEntries(
    { givenName: 'Zoé' },
    { company: 'Bakery' },
    { givenName: 'Émile' },
    { phoneNumbers: ['202 555 0143'] },
    { givenName: 'adam' },
  );

  expect(listLabels(entries)).toEqual(['adam', 'Émile', 'Zoé', '202 555 0143', 'Bakery']);
});

test('a contact without a name, a company or a number is not listed', () => {
  expect(buildEntries({ givenName: ' ', phoneNumbers: [''] })).toEqual([]);
});

describe('search', () => {
  const entries = buildEntries(
    { givenName: 'Éloïse', familyName: 'Nguyễn', phoneNumbers: ['+61491570156'] },
    { givenName: 'Niamh', familyName: 'O’Dowd', phoneNumbers: ['(02) 5550 1234', '0491 570 157'] },
  );

  test.each([
    ['', ['Éloïse Nguyễn', 'Niamh O’Dowd']],
    ['nguyen eloise', ['Éloïse Nguyễn']],
    ["o'dowd", ['Niamh O’Dowd']],
    ['570156', ['Éloïse Nguyễn']],
    ['0491 570', ['Éloïse Nguyễn', 'Niamh O’Dowd']],
    ['+61 491', ['Éloïse Nguyễn', 'Niamh O’Dowd']],
    ['12340491', []],
  ])('"%s" finds %j', (query, expectedLabels) => {
    expect(listLabels(searchAddressBook(entries, query, 'AU'))).toEqual(expectedLabels);
  });
});
