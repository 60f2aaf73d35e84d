import { Directory, File, Paths } from 'expo-file-system';

interface StoredPhoto {
  hash: string;
  modifiedAtMs: number;
}

/** JPEG files addressed by the SHA-256 of their content. */
export interface PhotoStorage {
  /** Replaces the file atomically: an interrupted write leaves no partial photo under `hash`. */
  write(hash: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when the file is missing. */
  read(hash: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Resolves to null when the file is missing. */
  getUri(hash: string): Promise<string | null>;
  list(): Promise<StoredPhoto[]>;
  /** Does nothing when the file is missing. */
  delete(hash: string): Promise<void>;
}

const EXTENSION = '.jpg';

export function createDevicePhotoStorage(): PhotoStorage {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (hash: string) => new File(directory, hash + EXTENSION);

  return {
    async write(hash, bytes) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(Paths.cache, `${hash}.partial`);
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(hash), { overwrite: true });
    },
    async read(hash) {
      const file = getFile(hash);
      return file.exists ? file.bytes() : null;
    },
    async getUri(hash) {
      const file = getFile(hash);
      return file.exists ? file.uri : null;
    },
    async list() {
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          hash: file.name.slice(0, -EXTENSION.length),
          modifiedAtMs: file.lastModified ?? Date.now(),
        }));
    },
    async delete(hash) {
      const file = getFile(hash);
      if (file.exists) file.delete();
    },
  };
}
