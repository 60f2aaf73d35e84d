import type { Adapters } from '@/adapters/adapters';
import { EmptyAdSlot } from '@/adapters/adSlot';
import { deviceCryptography } from '@/adapters/cryptography';
import { deviceKeyValueStorage } from '@/adapters/keyValueStorage';
import { deviceSqlDriver } from '@/adapters/sqlDriver';

import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { browserDocumentPicker, downloadSharedItem } from './fakes/browserFiles';
import { browserPhotoPicker } from './fakes/browserPhotoPicker';
import { createBrowserPhotoStorage } from './fakes/browserPhotoStorage';
import { FakeBiometrics } from './fakes/FakeBiometrics';
import { FakeCamera } from './fakes/FakeCamera';
import { FakeNotifier } from './fakes/FakeNotifier';
import { FakeScreenPrivacy } from './fakes/FakeScreenPrivacy';
import { createFakeSecureStorage } from './fakes/fakeSecureStorage';
import { createFakeSharing } from './fakes/fakeSharing';

/** The device adapters that run in a browser, and fakes for those that do not. */
export function createBrowserAdapters(): Omit<Adapters, 'billing' | 'apiUrl'> {
  return {
    sqlDriver: deviceSqlDriver,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: createFakeSecureStorage(deviceKeyValueStorage),
    cryptography: deviceCryptography,
    photoStorage: createBrowserPhotoStorage(),
    photoPicker: browserPhotoPicker,
    camera: new FakeCamera(),
    documentPicker: browserDocumentPicker,
    sharing: createFakeSharing(downloadSharedItem),
    notifier: new FakeNotifier(),
    biometrics: new FakeBiometrics(),
    screenPrivacy: new FakeScreenPrivacy(),
    network: { isOffline: async () => !navigator.onLine },
    httpAdapter: 'xhr',
    DateTimePicker: BrowserDateTimePicker,
    AdSlot: EmptyAdSlot,
  };
}
