import { Linking } from 'react-native';
import type { Links } from '../links';

export const nativeLinks: Links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
