export interface CompressionOptions {
  /** The limit of the width and of the height, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Opens the photo library, which needs no permission. Returns a temporary URI, or null. */
  pickImage: () => Promise<string | null>;
  /** Returns the result of a `pickImage` call during which Android destroyed the app. */
  recoverPickedImage: () => Promise<string | null>;
  /** Returns the image as a JPEG without metadata. */
  compressImage: (uri: string, options: CompressionOptions) => Promise<Uint8Array>;
  /** Deletes the full-size copies that the camera and the photo library have made. */
  deleteTemporaryImages: () => void;
  clearMemoryCache: () => Promise<void>;
}
