import { z } from 'zod';

import type { Adapters } from '@/adapters/adapters';

import { defineStoredValue } from './storedValue';

const storedIsInstalled = defineStoredValue('isInstalled', z.boolean(), false);

/**
 * Deletes the passcode and the session on the first launch after an install. The iOS Keychain
 * survives an uninstall, while key-value storage does not.
 */
export async function initializeInstallation({ keyValueStorage, secureStorage }: Adapters) {
  if (await storedIsInstalled.read(keyValueStorage)) return;
  await secureStorage.removeItem('passcode');
  await secureStorage.removeItem('session');
  await storedIsInstalled.write(keyValueStorage, true);
}
