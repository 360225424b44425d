import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { LocalAuthentication } from '../localAuthentication';

export const nativeLocalAuthentication: LocalAuthentication = {
  // `isEnrolledAsync` would ignore a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async promptMessage => (await authenticateAsync({ promptMessage })).success,
};
