/** Keyed by the value of a person's `socialNetwork`. The labels are brand names in any language. */
const NETWORKS = {
  instagram: { label: 'Instagram', profilePrefix: 'instagram.com/' },
  facebook: { label: 'Facebook', profilePrefix: 'facebook.com/' },
  tiktok: { label: 'TikTok', profilePrefix: 'tiktok.com/@' },
  x: { label: 'X', profilePrefix: 'x.com/' },
  snapchat: { label: 'Snapchat', profilePrefix: 'snapchat.com/add/' },
  telegram: { label: 'Telegram', profilePrefix: 't.me/' },
  linkedin: { label: 'LinkedIn', profilePrefix: 'linkedin.com/in/' },
};

export type SocialNetwork = keyof typeof NETWORKS;

export interface SocialNetworkOption {
  value: SocialNetwork;
  label: string;
}

export const SOCIAL_NETWORK_OPTIONS: SocialNetworkOption[] = Object.entries(NETWORKS).map(
  ([value, { label }]) => ({ value: value as SocialNetwork, label }),
);

/** Returns null for a missing or unknown network: the server stores any text in that field. */
export function findSocialNetwork(socialNetwork: string | null): SocialNetworkOption | null {
  return SOCIAL_NETWORK_OPTIONS.find(({ value }) => value === socialNetwork?.toLowerCase()) ?? null;
}

/**
 * Returns the URL of a profile, which is always on the host of `network`. `handle` is a user
 * name, with or without its `@`, or a profile's address on that network.
 */
export function buildProfileUrl(network: SocialNetwork, handle: string): string {
  const { profilePrefix } = NETWORKS[network];
  const address = handle.replace(/^(https?:\/\/)?(www\.|m\.)?/i, '');
  const userName = address.toLowerCase().startsWith(profilePrefix)
    ? address.slice(profilePrefix.length).replace(/[/?#].*/, '')
    : handle.replace(/^@/, '');
  return `https://${profilePrefix}${encodeURIComponent(userName)}`;
}
