import cases from '../../fixtures/search-text.json';
import { extractPhoneDigits, matchesSearch, normalizeSearchText } from './searchText';

test.each(cases.normalizedText)('$input is normalized to $expected', ({ input, expected }) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test.each(cases.phoneDigits)('the phone digits of $input are $expected', ({ input, expected }) => {
  expect(extractPhoneDigits(input)).toBe(expected);
});

test('the words of a query match in any order', () => {
  expect(matchesSearch('Éloïse Nguyễn', 'nguy elo')).toBe(true);
});

test('every word of a query must match', () => {
  expect(matchesSearch('Éloïse Nguyễn', 'eloise martin')).toBe(false);
});
