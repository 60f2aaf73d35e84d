import type { Adapters } from './adapters';
import { EmptyAdSlot } from './adSlot';
import { getAppConfig } from './appConfig';
import { unavailableBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { deviceCamera } from './camera';
import { deviceCryptography } from './cryptography';
import { DeviceDateTimePicker } from './dateTimePicker';
import { deviceDocumentPicker } from './documentPicker';
import { deviceKeyValueStorage } from './keyValueStorage';
import { createDeviceNetwork } from './network';
import { createDeviceNotifier } from './notifier';
import { devicePhotoPicker } from './photoPicker';
import { createDevicePhotoStorage } from './photoStorage';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';
import { deviceSqlDriver } from './sqlDriver';

export function createDeviceAdapters(): Adapters {
  return {
    sqlDriver: deviceSqlDriver,
    keyValueStorage: deviceKeyValueStorage,
    secureStorage: deviceSecureStorage,
    cryptography: deviceCryptography,
    photoStorage: createDevicePhotoStorage(),
    photoPicker: devicePhotoPicker,
    camera: deviceCamera,
    documentPicker: deviceDocumentPicker,
    sharing: deviceSharing,
    billing: unavailableBilling,
    notifier: createDeviceNotifier(),
    biometrics: deviceBiometrics,
    screenPrivacy: deviceScreenPrivacy,
    network: createDeviceNetwork(),
    apiUrl: getAppConfig().apiUrl,
    httpAdapter: 'xhr',
    DateTimePicker: DeviceDateTimePicker,
    AdSlot: EmptyAdSlot,
  };
}
