import { buildProfileUrl, findSocialNetwork } from './socialNetworks';

test.each([
  ['instagram', 'anna.k', 'https://instagram.com/anna.k'],
  ['instagram', '@anna.k', 'https://instagram.com/anna.k'],
  ['instagram', 'm.anna', 'https://instagram.com/m.anna'],
  ['tiktok', '@anna.k', 'https://tiktok.com/@anna.k'],
  ['instagram', 'https://www.instagram.com/anna.k/?igsh=1', 'https://instagram.com/anna.k'],
  ['linkedin', 'linkedin.com/in/anna-k', 'https://linkedin.com/in/anna-k'],
])('on %s, the handle %s opens %s', (network, handle, expected) => {
  expect(buildProfileUrl(network, handle)).toBe(expected);
});

test.each(['https://example.com/anna', '../accounts/logout', 'anna?next=1#top', '@@example.com'])(
  'the handle %s stays one path segment on the host of its network',
  handle => {
    expect(buildProfileUrl('instagram', handle)).toMatch(/^https:\/\/instagram\.com\/[^/?#@]+$/);
  },
);

test('a network is recognized in any case', () => {
  expect(findSocialNetwork('TikTok')).toEqual({ value: 'tiktok', label: 'TikTok' });
});

test.each([null, 'myspace', 'constructor'])('%s is not a known network', socialNetwork => {
  expect(findSocialNetwork(socialNetwork)).toBeNull();
});
