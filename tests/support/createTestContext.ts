import { openAppContext } from '@/services/openAppContext';
import { FakeBilling } from '@dev/fakes/FakeBilling';
import { FakeBiometrics } from '@dev/fakes/FakeBiometrics';
import { FakeNetwork } from '@dev/fakes/FakeNetwork';
import { FakeNotifier } from '@dev/fakes/FakeNotifier';
import { FakePhotoPicker } from '@dev/fakes/FakePhotoPicker';
import { FakeScreenPrivacy } from '@dev/fakes/FakeScreenPrivacy';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { createFakeSharing } from '@dev/fakes/fakeSharing';
import { createMemoryKeyValueStorage } from '@dev/fakes/memoryKeyValueStorage';
import { createMemoryPhotoStorage } from '@dev/fakes/memoryPhotoStorage';
import { nodeCryptography } from '@dev/fakes/nodeCryptography';
import { readMigrations } from '@dev/readMigrations';

import { createTemporarySqlDriver } from './temporarySqlDriver';

/** The adapters of a freshly installed phone, except those that render. */
export function createTestAdapters(overrides = {}) {
  const sharedItems = [];
  return {
    sqlDriver: createTemporarySqlDriver(),
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createFakeSecureStorage(createMemoryKeyValueStorage()),
    cryptography: nodeCryptography,
    photoStorage: createMemoryPhotoStorage(),
    photoPicker: new FakePhotoPicker(),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    sharing: { ...createFakeSharing((item) => sharedItems.push(item)), sharedItems },
    billing: new FakeBilling(createMemoryKeyValueStorage()),
    notifier: new FakeNotifier(),
    biometrics: new FakeBiometrics(),
    screenPrivacy: new FakeScreenPrivacy(),
    network: new FakeNetwork(),
    apiUrl: undefined,
    ...overrides,
  };
}

/** Returns an AppContext on an empty, migrated SQLite database. */
export function createTestContext(adapterOverrides = {}) {
  return openAppContext(createTestAdapters(adapterOverrides), readMigrations());
}
