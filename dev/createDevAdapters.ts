import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { deviceKeyValueStorage } from '@/adapters/keyValueStorage';

import { createBrowserAdapters } from './createBrowserAdapters';
import { FakeBilling } from './fakes/FakeBilling';

function getApiUrl(): string {
  // Each browser test starts its own server and stores the address before the page loads.
  const storedUrl = Platform.OS === 'web' && localStorage.getItem('dev.apiUrl');
  if (storedUrl) return storedUrl;
  // On a phone `localhost` is the phone itself; the server runs on the host that serves the bundle.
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
