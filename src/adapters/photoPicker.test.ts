import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function buildSelection(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

function createFile(directory, name, sizeBytes = 1) {
  const file = new File(directory, name);
  file.write(new Uint8Array(sizeBytes));
  return file;
}

/** Makes the manipulator decode an image of `size`. Returns a record of each saved file. */
function arrangeImage(size, fullQualitySizeBytes = 100_000) {
  const savedImages = [];
  let currentSize = size;
  const context = {
    resize(newSize) {
      currentSize = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...currentSize,
      async saveAsync(options) {
        const file = createFile(
          Paths.cache,
          `${options.compress}.jpg`,
          fullQualitySizeBytes * options.compress,
        );
        savedImages.push({ width: this.width, height: this.height, ...options });
        return { uri: file.uri };
      },
      release: jest.fn(),
    }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return savedImages;
}

describe('pickFromLibrary', () => {
  it('resolves to no URIs when the owner cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotoPicker.pickFromLibrary(6)).toEqual([]);
  });

  it('limits a selection that exceeds selectionLimit', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildSelection('a', 'b', 'c'));

    expect(await devicePhotoPicker.pickFromLibrary(2)).toEqual(['a', 'b']);
  });
});

describe('takePendingUris', () => {
  it.each([
    ['a selection', buildSelection('a'), ['a']],
    ['no result', null, []],
    ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
  ])('maps %s to URIs', async (_title, result, expectedUris) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotoPicker.takePendingUris()).toEqual(expectedUris);
  });
});

describe('compress', () => {
  const compressCachedFile = () =>
    devicePhotoPicker.compress(createFile(Paths.cache, 'picked.heic').uri);

  it('saves a JPEG with a long edge of 1,600', async () => {
    const savedImages = arrangeImage({ width: 3024, height: 4032 });

    await compressCachedFile();

    expect(savedImages).toMatchObject([{ width: 1200, height: 1600, format: 'jpeg' }]);
  });

  it('re-encodes a small image at its own size', async () => {
    const savedImages = arrangeImage({ width: 640, height: 480 });

    await compressCachedFile();

    expect(savedImages).toMatchObject([{ width: 640, height: 480, format: 'jpeg' }]);
  });

  it('lowers the quality until the JPEG has at most 300 KB', async () => {
    arrangeImage({ width: 4032, height: 3024 }, 560_000);

    expect((await compressCachedFile()).length).toBe(280_000);
  });

  it('returns the lowest quality when none meets the target', async () => {
    arrangeImage({ width: 4032, height: 3024 }, 1_000_000);

    expect((await compressCachedFile()).length).toBe(350_000);
  });

  it('leaves no temporary file', async () => {
    arrangeImage({ width: 4032, height: 3024 }, 560_000);

    await compressCachedFile();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps a source file outside the cache directory', async () => {
    arrangeImage({ width: 640, height: 480 });
    const original = createFile(Paths.document, 'original.jpg');

    await devicePhotoPicker.compress(original.uri);

    expect(original.exists).toBe(true);
  });

  it('resolves to null for an image that cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('Could not load the image')),
      release: jest.fn(),
    });

    expect(await compressCachedFile()).toBeNull();
  });
});
