import { findSnoozeEnd } from './snooze';

test.each([
  [null, null],
  ['2027-03-09', null],
  ['2027-03-10', null],
  ['2027-03-11', '2027-03-11'],
])('on 2027-03-10, a snooze until %s has the end %s', (snoozedUntil, expected) => {
  expect(findSnoozeEnd({ snoozedUntil }, '2027-03-10')).toBe(expected);
});
