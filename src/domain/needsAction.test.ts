import dayjs from 'dayjs';
import * as fc from 'fast-check';
import { setTimeZone } from '../test/timeZone';
import { countCalendarDays, formatLocalDate } from './calendarDays';
import { isActionNeeded } from './needsAction';

const buildRule = staleAfterDays => ({ actionNeeded: false, staleAfterDays });

test.each([
  ['2027-03-13T23:59', false],
  ['2027-03-14T08:00', true],
])(
  'entering on 7 March at 20:00 in New York, with 7 days, needs action at %s: %s',
  (now, expected) => {
    setTimeZone('America/New_York');
    const enteredStepAt = dayjs('2027-03-07T20:00').toISOString();

    expect(isActionNeeded(buildRule(7), enteredStepAt, formatLocalDate(now))).toBe(expected);
  },
);

test('a flagged step needs action on the day that it is entered', () => {
  const step = { actionNeeded: true, staleAfterDays: 7 };

  expect(isActionNeeded(step, '2027-03-07T20:00:00.000Z', '2027-03-07')).toBe(true);
});

test('a step with neither a flag nor a threshold never needs action', () => {
  expect(isActionNeeded(buildRule(null), '2020-01-01T00:00:00.000Z', '2027-03-07')).toBe(false);
});

test('the threshold agrees with the displayed day count, across clock changes', () => {
  const timeZones = ['America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'];
  fc.assert(
    fc.property(
      fc.constantFrom(...timeZones),
      fc.nat({ max: 365 * 24 }),
      fc.integer({ min: 1, max: 365 }),
      fc.integer({ min: -24, max: 24 }),
      (timeZone, entryHour, staleAfterDays, hourOffset) => {
        setTimeZone(timeZone);
        const entry = dayjs('2027-01-01T00:00Z').add(entryHour, 'hour');
        const today = formatLocalDate(entry.add(staleAfterDays * 24 + hourOffset, 'hour').toDate());

        expect(isActionNeeded(buildRule(staleAfterDays), entry.toISOString(), today)).toBe(
          countCalendarDays(entry.toISOString(), today) >= staleAfterDays,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
