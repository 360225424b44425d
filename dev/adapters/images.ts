import type { CompressionOptions, Images } from '../../src/adapters/images';
import { drawPortrait } from './sampleMedia';

export interface FakeImages extends Images {
  /** `destroysApp` leaves `pickImage` unsettled, and its result to `recoverPickedImage`. */
  pickerBehavior: 'picks' | 'cancels' | 'destroysApp';
  /** The size in bytes of an image that is compressed with a quality of 1. */
  fullQualitySize: number;
  compressions: CompressionOptions[];
  temporaryImages: Map<string, Uint8Array>;
  memoryCacheClearCount: number;
  /** Draws a new picture, and returns its URI. */
  createTemporaryImage: () => string;
}

export function createFakeImages(): FakeImages {
  let imageCount = 0;
  let recoverableUri: string | null = null;

  const fake: FakeImages = {
    pickerBehavior: 'picks',
    fullQualitySize: 0,
    compressions: [],
    temporaryImages: new Map(),
    memoryCacheClearCount: 0,
    createTemporaryImage() {
      const uri = `file:///cache/image-${imageCount}`;
      fake.temporaryImages.set(uri, drawPortrait(imageCount));
      imageCount += 1;
      return uri;
    },
    async pickImage() {
      if (fake.pickerBehavior === 'cancels') return null;
      if (fake.pickerBehavior === 'picks') return fake.createTemporaryImage();
      recoverableUri = fake.createTemporaryImage();
      return new Promise<never>(() => undefined);
    },
    async recoverPickedImage() {
      const uri = recoverableUri;
      recoverableUri = null;
      return uri;
    },
    async compressImage(uri, options) {
      const image = fake.temporaryImages.get(uri);
      if (!image) throw new Error(`${uri} does not exist`);
      fake.compressions.push(options);
      const size = Math.max(image.length, Math.round(fake.fullQualitySize * options.quality));
      const paddedImage = new Uint8Array(size);
      paddedImage.set(image);
      return paddedImage;
    },
    deleteTemporaryImages: () => fake.temporaryImages.clear(),
    async clearMemoryCache() {
      fake.memoryCacheClearCount += 1;
    },
  };
  return fake;
}
