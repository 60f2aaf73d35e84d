import type { PhotoStorage } from '@/adapters/photoStorage';

export function createMemoryPhotoStorage(): PhotoStorage {
  const files = new Map<string, { bytes: Uint8Array<ArrayBuffer>; modifiedAtMs: number }>();
  return {
    write: async (hash, bytes) => void files.set(hash, { bytes, modifiedAtMs: Date.now() }),
    read: async (hash) => files.get(hash)?.bytes ?? null,
    getUri: async (hash) => (files.has(hash) ? `memory://${hash}.jpg` : null),
    list: async () => Array.from(files, ([hash, { modifiedAtMs }]) => ({ hash, modifiedAtMs })),
    delete: async (hash) => void files.delete(hash),
  };
}
