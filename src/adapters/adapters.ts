import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Camera } from './camera';
import type { Cryptography } from './cryptography';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { SqlDriver } from './sqlDriver';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Adapters {
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  camera: Camera;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  billing: Billing;
  notifier: Notifier;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  network: Network;
  /** Base URL of the backup server; undefined in a build that was configured without one. */
  apiUrl: string | undefined;
  /** How axios sends requests. */
  httpAdapter: AxiosRequestConfig['adapter'];
  DateTimePicker: ComponentType<DateTimePickerProps>;
  AdSlot: ComponentType;
}
