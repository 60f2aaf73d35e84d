import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createDeviceNetwork', () => {
  it.each([
    [false, true],
    [true, false],
    [null, false],
  ])('maps isConnected %p to isOffline %p', async (isConnected, expectedIsOffline) => {
    NetInfo.fetch.mockResolvedValue({ isConnected });

    expect(await createDeviceNetwork().isOffline()).toBe(expectedIsOffline);
  });

  it('turns off the reachability test', () => {
    createDeviceNetwork();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });
});
