export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** The parts of the multipart body other than `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
}

/** Paths are relative to the app's document directory, which moves when iOS updates the app. */
export interface Files {
  /** Returns a URI that an image view or the audio player can open. Never store it. */
  getUri: (path: string) => string;
  /** Returns the size in bytes, or null if there is no such file. */
  findSize: (path: string) => number | null;
  listFileNames: (directoryPath: string) => string[];
  writeFile: (path: string, content: Uint8Array) => Promise<void>;
  /** Rejects if `sourcePath` is missing or `destinationPath` exists. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing if there is no such file. */
  deleteFile: (path: string) => void;
  /** Resolves with any response, whatever its status. Rejects when none arrives. */
  uploadFile: (path: string, request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Opens the share sheet, and also resolves when the member cancels it. */
  shareFile: (path: string) => Promise<void>;
}
