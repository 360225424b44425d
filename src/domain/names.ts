export interface PersonName {
  firstName: string;
  lastName: string | null;
}

export function formatFullName({ firstName, lastName }: PersonName): string {
  return lastName ? `${firstName} ${lastName}` : firstName;
}

/** Returns the first letter of the first word and of the last word, in upper case. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}
