import cases from '../../fixtures/phone-numbers.json';
import { normalizePhoneNumber, parseRegion, removeCallingCode } from './phoneNumbers';

test.each(cases)('$input in $region is normalized to $expected', ({ input, region, expected }) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['FR', 'FR'],
  ['419', null],
  [null, null],
])('the region code %j is parsed as %j', (regionCode, expected) => {
  expect(parseRegion(regionCode)).toBe(expected);
});

test.each([
  ['+44 20 7946 0018', '2079460018'],
  ['020 7946 0018', '020 7946 0018'],
  ['', ''],
])('%j without its calling code is %j', (text, expected) => {
  expect(removeCallingCode(text)).toBe(expected);
});
