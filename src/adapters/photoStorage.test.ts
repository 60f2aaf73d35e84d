import { Directory, File, Paths } from 'expo-file-system';

import { createDevicePhotoStorage } from './photoStorage';

const HASH = 'ab'.repeat(32);
const BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

// These run on expo-file-system's own in-memory mock of its native module.
describe('the device photo storage', () => {
  const storage = createDevicePhotoStorage();

  afterEach(() => {
    const directory = new Directory(Paths.document, 'photos');
    if (directory.exists) directory.delete();
  });

  it('reads the written bytes', async () => {
    await storage.write(HASH, BYTES);

    expect(await storage.read(HASH)).toEqual(BYTES);
  });

  it('keeps the file in the document directory', async () => {
    await storage.write(HASH, BYTES);

    expect(await storage.getUri(HASH)).toBe(`${Paths.document.uri}photos/${HASH}.jpg`);
  });

  it('lists a hash once after a second write', async () => {
    await storage.write(HASH, BYTES);
    await storage.write(HASH, BYTES);

    expect(await storage.list()).toEqual([{ hash: HASH, modifiedAtMs: expect.any(Number) }]);
  });

  it('leaves no photo after a failed write', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
      write.call(this, BYTES.slice(0, 1));
      throw new Error('No space left on device');
    });

    await expect(storage.write(HASH, BYTES)).rejects.toThrow('No space left');

    expect(await storage.read(HASH)).toBeNull();
  });

  it('has no URI for a deleted photo', async () => {
    await storage.write(HASH, BYTES);

    await storage.delete(HASH);

    expect(await storage.getUri(HASH)).toBeNull();
  });

  it('lists nothing before the first write', async () => {
    expect(await storage.list()).toEqual([]);
  });

  it('ignores the deletion of a missing photo', async () => {
    await expect(storage.delete(HASH)).resolves.toBeUndefined();
  });
});
