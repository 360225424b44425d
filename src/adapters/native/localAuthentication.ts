import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { LocalAuthentication } from '../localAuthentication';

export const nativeLocalAuthentication: LocalAuthentication = {
  // `isEnrolledAsync` would ignore a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async promptMessage => (await authenticateAsync({ promptMessage })).success,
  async setWindowSecure(isSecure) {
    // Android takes its thumbnail before JavaScript can render a cover, so it needs FLAG_SECURE.
    if (Platform.OS !== 'android') return;
    await (isSecure ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
