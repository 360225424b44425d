import { sanitizeOptionalText, sanitizeText } from './text';

test.each([
  ['replaces NUL with a space', 'van\u0000Dijk', 'van Dijk'],
  ['replaces unpaired surrogates', '\udc00Anna\ud83d', '\ufffdAnna\ufffd'],
  ['trims what only the server treats as blank', '\u0085 Anna\u001f', 'Anna'],
  ['keeps emoji, tabs and line breaks', 'Zoé 🙏\r\n\tمريم', 'Zoé 🙏\r\n\tمريم'],
])('sanitizeText %s', (_description, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test('optional text that is blank once sanitized is null', () => {
  expect(sanitizeOptionalText(' \u0000')).toBeNull();
});
