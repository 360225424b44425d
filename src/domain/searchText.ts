/** Search normalization. The server has the same rule; fixtures/search-text.json tests both. */

const MIN_PHONE_QUERY_DIGITS = 3;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Returns `text` without case, accents, apostrophes, hyphens or repeated spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{Mn}'’‘ʼ`]/gu, '')
    .toLowerCase()
    .replace(/[æœßøđłıς]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s\-‐–]+/g, ' ')
    .trim();
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Returns whether `text` contains every word of `query`. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(query).every(word => normalizedText.includes(word));
}

/**
 * Returns the digits to find in an E.164 number, or null if `query` is not a phone number.
 * E.164 has neither a trunk prefix nor an international prefix, so leading zeros are dropped.
 */
export function extractPhoneDigits(query: string): string | null {
  if (!/^[\d\s+()./-]+$/.test(query)) return null;
  const digits = query.replace(/\(0\)|\D/g, '');
  if (digits.length < MIN_PHONE_QUERY_DIGITS) return null;
  return digits.replace(/^0+/, '') || digits;
}
