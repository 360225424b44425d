import dayjs from 'dayjs';
import i18n, { t } from 'i18next';
import { formatLocalDate } from '../domain/calendarDays';

const FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };

// Constructing a formatter takes far longer than using one, and a list formats a date per row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function applyFormat(format: keyof typeof FORMATS, value: string): string {
  const time = dayjs(value);
  // A formatter keeps the time zone that it was constructed in, so the offset is part of the key.
  const key = `${i18n.language} ${format} ${time.utcOffset()}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(i18n.language, FORMATS[format]);
  formatters.set(key, formatter);
  return formatter.format(time.toDate());
}

export function formatTime(time: string): string {
  return applyFormat('time', time);
}

/** Formats an ISO time or a YYYY-MM-DD date, with its year unless that is the year of `today`. */
export function formatDate(value: string, today: string): string {
  return applyFormat(dayjs(value).isSame(today, 'year') ? 'day' : 'dayWithYear', value);
}

/** Like `formatDate`, but with "Yesterday", "Today" and "Tomorrow". */
export function formatDay(value: string, today: string): string {
  const date = formatLocalDate(value);
  const name = (['yesterday', 'today', 'tomorrow'] as const).find(
    key => formatLocalDate(dayjs(today).add(RELATIVE_DAY_OFFSETS[key], 'day').toDate()) === date,
  );
  return name ? t(`dates.${name}`) : formatDate(value, today);
}

export function formatDayAndTime(time: string, today: string): string {
  return `${formatDay(time, today)}, ${formatTime(time)}`;
}

export function formatLongDate(value: string): string {
  return applyFormat('longDay', value);
}
