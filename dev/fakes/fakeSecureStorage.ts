import type { KeyValueStorage } from '@/adapters/keyValueStorage';
import type { SecureStorage } from '@/adapters/secureStorage';

/** Keeps secrets unencrypted in `storage`. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: (key) => storage.getItem(`dev.secure.${key}`),
    setItem: (key, value) => storage.setItem(`dev.secure.${key}`, value),
    removeItem: (key) => storage.removeItem(`dev.secure.${key}`),
  };
}
