import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { JPEG_QUALITIES, limitPhotoSize, TARGET_PHOTO_SIZE_BYTES } from '@/domain/photo';

export interface PhotoPicker {
  /** Resolves to temporary URIs, or to none when the owner cancels. Needs no permission. */
  pickFromLibrary(selectionLimit: number): Promise<string[]>;
  /** Resolves once to the URIs of a selection during which Android destroyed the activity. */
  takePendingUris(): Promise<string[]>;
  /**
   * Re-encodes a picked or captured image as a JPEG without metadata, and deletes the temporary
   * file at `uri`. Resolves to null when the image cannot be decoded.
   */
  compress(uri: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

/** Access to the files that the picker, the camera and the image manipulator create. */
interface TemporaryFiles {
  read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  delete(uri: string): void;
}

/** The size comes from the decoded image, because a picker's size can ignore EXIF rotation. */
async function decodeAndResize(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = limitPhotoSize(original);
    if (size.width === original.width && size.height === original.height) return original;
    original.release();
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image: ImageRef, files: TemporaryFiles) {
  let bytes = new Uint8Array();
  for (const quality of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    bytes = await files.read(uri);
    files.delete(uri);
    if (bytes.length <= TARGET_PHOTO_SIZE_BYTES) break;
  }
  return bytes;
}

export function createPhotoPicker(files: TemporaryFiles): PhotoPicker {
  return {
    async pickFromLibrary(selectionLimit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      });
      // Android's fallback document picker does not enforce selectionLimit.
      return (assets ?? []).slice(0, selectionLimit).map(({ uri }) => uri);
    },
    async takePendingUris() {
      const result = await getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      return (assets ?? []).map(({ uri }) => uri);
    },
    async compress(uri) {
      const image = await decodeAndResize(uri).catch(() => null);
      try {
        return image && (await encodeJpeg(image, files));
      } finally {
        image?.release();
        files.delete(uri);
      }
    },
  };
}

export const devicePhotoPicker = createPhotoPicker({
  read: (uri) => new File(uri).bytes(),
  delete(uri) {
    // A URI outside the cache directory could be the owner's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
});
