import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Images } from '../images';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write their results. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const nativeImages: Images = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
  async recoverPickedImage() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
  async compressImage(uri, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    });
    const image = await context.renderAsync().finally(() => context.release());
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    return new File(result.uri).bytes();
  },
  deleteTemporaryImages() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
  async clearMemoryCache() {
    await Image.clearMemoryCache();
  },
};
