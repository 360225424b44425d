export interface Device {
  generateId: () => string;
  /** A name by which the member can recognize this device in a list. */
  getName: () => string;
  /** The member's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
  getRegionCode: () => string | null;
}
