export interface TextFile {
  fileName: string;
  format: 'csv' | 'json';
  content: string;
}

/** Each call opens the share sheet, and also resolves when the member cancels it. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes the files that `shareTextFile` wrote. The receiving app reads them after it resolves. */
  deleteSharedFiles: () => void;
}
