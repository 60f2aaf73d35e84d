import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoStorage } from '@/adapters/photoStorage';

/** Keeps photos in IndexedDB, so that they survive a reload. */
export function createBrowserPhotoStorage(): PhotoStorage {
  const store = createStore('najimi-photos', 'photos');
  const getFile = (hash: string) => get<File>(hash, store);
  const objectUrls = new Map<string, string>();

  return {
    write: (hash, bytes) => set(hash, new File([bytes], hash, { type: 'image/jpeg' }), store),
    async read(hash) {
      const file = await getFile(hash);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    async getUri(hash) {
      const file = await getFile(hash);
      if (!file) return null;
      const objectUrl = objectUrls.get(hash) ?? URL.createObjectURL(file);
      objectUrls.set(hash, objectUrl);
      return objectUrl;
    },
    async list() {
      const files = await entries<string, File>(store);
      return files.map(([hash, file]) => ({ hash, modifiedAtMs: file.lastModified }));
    },
    delete: (hash) => del(hash, store),
  };
}
