import type { Links } from '../../src/adapters/links';

export const SETTINGS_URL = 'app-settings:';

export interface FakeLinks extends Links {
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  const openUrl = async (url: string) => {
    openedUrls.push(url);
  };
  return { openedUrls, openUrl, openSettings: () => openUrl(SETTINGS_URL) };
}
