/** Returns the date on which a person returns to Today, or null if they are not snoozed `today`. */
export function findSnoozeEnd(
  { snoozedUntil }: { snoozedUntil: string | null },
  today: string,
): string | null {
  return snoozedUntil !== null && snoozedUntil > today ? snoozedUntil : null;
}
