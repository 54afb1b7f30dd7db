import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getTemporaryFile, nativeTemporaryFiles } from './nativeTemporaryFiles';
import { MAX_PHOTO_EDGE_PIXELS, type PhotoLibrary } from './photoLibrary';

const JPEG_QUALITY = 0.85;

export async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied, which a picker's metadata may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(
      width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS },
    );
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded 48-megapixel image holds about 190 MB until it is released.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result.uri;
}

export const nativePhotoLibrary: PhotoLibrary = {
  requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  async pickPhotos(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },
  async convertPhoto(uri) {
    try {
      const jpeg = new File(await convertToJpeg(uri));
      const destination = getTemporaryFile(jpeg.name);
      await jpeg.move(destination, { overwrite: true });
      return destination.uri;
    } finally {
      // The camera and the picker leave a full-size copy, which may hold the position in its EXIF.
      nativeTemporaryFiles.deleteFile(uri);
    }
  },
};
