// The first launch after an install deletes the secure items, so these functions also record that
// the app has been launched before.
import { initializeInstallation } from '@/services/installation';
import { savePasscode } from '@/services/passcode';

/** Stores the secure item `key` for a later launch. */
export async function addSecureItem(adapters, key, value) {
  await initializeInstallation(adapters);
  await adapters.secureStorage.setItem(key, value);
}

export async function addPasscode(adapters, passcode = '1234') {
  await initializeInstallation(adapters);
  await savePasscode(adapters, passcode);
}
