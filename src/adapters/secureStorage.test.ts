import * as SecureStore from 'expo-secure-store';

import { deviceSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

describe('deviceSecureStorage', () => {
  it('returns a stored item', async () => {
    await deviceSecureStorage.setItem('passcode', 'hash');

    expect(await deviceSecureStorage.getItem('passcode')).toBe('hash');
  });

  it('returns null for a removed item', async () => {
    await deviceSecureStorage.setItem('session', 'token');

    await deviceSecureStorage.removeItem('session');

    expect(await deviceSecureStorage.getItem('session')).toBeNull();
  });

  it('writes items that never leave this device', async () => {
    await deviceSecureStorage.setItem('passcode', 'hash');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('passcode', 'hash', {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  });

  it('rejects when the keychain cannot be read', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(deviceSecureStorage.getItem('passcode')).rejects.toThrow('not allowed');
  });
});
