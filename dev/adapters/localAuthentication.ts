import type { LocalAuthentication } from '../../src/adapters/localAuthentication';

export interface FakeLocalAuthentication extends LocalAuthentication {
  hasPasscode: boolean;
  promptSucceeds: boolean;
}

export function createFakeLocalAuthentication(): FakeLocalAuthentication {
  const fake: FakeLocalAuthentication = {
    hasPasscode: true,
    promptSucceeds: true,
    isAvailable: async () => fake.hasPasscode,
    authenticateUser: async () => fake.hasPasscode && fake.promptSucceeds,
  };
  return fake;
}
