import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { deviceKeyValueStorage } from '@/adapters/keyValueStorage';

import { createBrowserAdapters } from './createBrowserAdapters';
import { FakeBilling } from './fakes/FakeBilling';

/** On a phone `localhost` is the phone itself; the server runs on the host that serves the bundle. */
function getApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export function createDevAdapters() {
  return {
    ...(Platform.OS === 'web' ? createBrowserAdapters() : createDeviceAdapters()),
    billing: new FakeBilling(deviceKeyValueStorage),
    apiUrl: getApiUrl(),
  };
}

export type DevAdapters = ReturnType<typeof createDevAdapters>;
