import dayjs from 'dayjs';

const DAY_MS = 86_400_000;

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: string | Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns the number of local midnights from `time` to the date `today`, and at least 0. */
export function countCalendarDays(time: string, today: string): number {
  // A date without a time parses as UTC, where every day has 24 hours.
  return Math.max(0, (Date.parse(today) - Date.parse(formatLocalDate(time))) / DAY_MS);
}

/** Returns the instant at which the local day `dayOffset` days after `date` starts. */
export function getDayStart(date: string, dayOffset = 0): string {
  return dayjs(date).add(dayOffset, 'day').startOf('day').toISOString();
}
