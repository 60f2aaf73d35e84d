import { createTestAdapters } from '@tests/support/createTestContext';

import { initializeInstallation } from './installation';

describe.each(['passcode', 'session'])('the secure item %s', (key) => {
  it('is deleted on the first launch after an install', async () => {
    const adapters = createTestAdapters();
    await adapters.secureStorage.setItem(key, 'secret');

    await initializeInstallation(adapters);

    expect(await adapters.secureStorage.getItem(key)).toBeNull();
  });

  it('is kept on later launches', async () => {
    const adapters = createTestAdapters();
    await initializeInstallation(adapters);
    await adapters.secureStorage.setItem(key, 'secret');

    await initializeInstallation(adapters);

    expect(await adapters.secureStorage.getItem(key)).toBe('secret');
  });

  it('is deleted on the next launch when the first deletion failed', async () => {
    const adapters = createTestAdapters();
    await adapters.secureStorage.setItem(key, 'secret');
    jest.spyOn(adapters.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('Keychain'));
    await expect(initializeInstallation(adapters)).rejects.toThrow('Keychain');

    await initializeInstallation(adapters);

    expect(await adapters.secureStorage.getItem(key)).toBeNull();
  });
});
