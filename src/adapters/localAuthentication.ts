export interface LocalAuthentication {
  /** Returns whether the phone has biometrics or a passcode set up. */
  isAvailable: () => Promise<boolean>;
  /** Shows the system's prompt, and resolves with whether the member passed it. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
  /** On Android, blanks the app in the task switcher and in screenshots. Does nothing on iOS. */
  setWindowSecure: (isSecure: boolean) => Promise<void>;
}
