import { getInitials } from './names';

test.each([
  ['anna', 'A'],
  ['Émile van der Berg', 'ÉB'],
  ['Jo "JJ"', 'JJ'],
  ['🙂', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
