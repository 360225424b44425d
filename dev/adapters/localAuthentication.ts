import type { LocalAuthentication } from '../../src/adapters/localAuthentication';

export interface FakeLocalAuthentication extends LocalAuthentication {
  hasPasscode: boolean;
  promptSucceeds: boolean;
  promptCount: number;
  /** Runs while a prompt is open, for the changes of app status that a real one causes. */
  onPrompt?: () => void;
  isWindowSecure: boolean;
}

export function createFakeLocalAuthentication(): FakeLocalAuthentication {
  const fake: FakeLocalAuthentication = {
    hasPasscode: true,
    promptSucceeds: true,
    promptCount: 0,
    isWindowSecure: false,
    isAvailable: async () => fake.hasPasscode,
    async authenticateUser() {
      fake.promptCount += 1;
      fake.onPrompt?.();
      return fake.hasPasscode && fake.promptSucceeds;
    },
    async setWindowSecure(isSecure) {
      fake.isWindowSecure = isSecure;
    },
  };
  return fake;
}
