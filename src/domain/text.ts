/** Every control character except tab, line feed and carriage return. */
const CONTROL_CHARACTER = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;
const SURROGATE_PAIR_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Trims `text`, after replacing what the server would reject: NUL, unpaired surrogates, and the
 * control characters that only the server treats as blank. The result is never longer than `text`.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(CONTROL_CHARACTER, ' ')
    .replace(SURROGATE_PAIR_OR_HALF, match => (match.length === 2 ? match : '\ufffd'))
    .trim();
}

/** Like `sanitizeText`, but returns null for blank `text`. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text) || null;
}
