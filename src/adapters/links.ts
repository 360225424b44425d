export interface Links {
  /** Rejects when no app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
