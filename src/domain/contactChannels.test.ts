import { buildEmailUrl } from './contactChannels';

test.each([
  ['anna@example.com', 'mailto:anna@example.com'],
  ['anna@example.com?bcc=x@example.com', 'mailto:anna@example.com%3Fbcc%3Dx%40example.com'],
])('the e-mail address %s opens %s', (email, expected) => {
  expect(buildEmailUrl(email)).toBe(expected);
});
