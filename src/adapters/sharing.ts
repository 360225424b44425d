export type AppendText = (text: string) => Promise<void>;

export interface TextFile {
  fileName: string;
  format: 'csv' | 'json';
  /** Writes the file in parts, so that a large one is never in memory as a whole. */
  writeContent: (appendText: AppendText) => Promise<void>;
}

/** Each call opens the share sheet, and also resolves when the member cancels it. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** On Android, rejects while the share sheet of an earlier call is open. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes the files that `shareTextFile` wrote. The receiving app reads them after it resolves. */
  deleteSharedFiles: () => void;
}
