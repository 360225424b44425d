import { parseApiBaseUrl } from './apiBaseUrl';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com/alongside/', 'https://example.com/alongside'],
])('%s is accepted as %s', (value, expected) => {
  expect(parseApiBaseUrl(value, false)).toBe(expected);
});

test('a release build refuses plain HTTP', () => {
  expect(() => parseApiBaseUrl('http://api.example.com', false)).toThrow(/must be an https/);
});

test('a development build accepts plain HTTP', () => {
  expect(parseApiBaseUrl('http://127.0.0.1:8000', true)).toBe('http://127.0.0.1:8000');
});

test.each([undefined, '', 'api.example.com', 'https://'])(
  '%j is refused, naming the setting',
  value => {
    expect(() => parseApiBaseUrl(value, true)).toThrow(/EXPO_PUBLIC_API_BASE_URL/);
  },
);
