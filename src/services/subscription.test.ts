import { createTestAdapters } from '@tests/support/createTestContext';

import { fetchStatus, readCachedStatus, sendStoreRequest } from './subscription';

let adapters;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  adapters = createTestAdapters();
});

describe('fetchStatus', () => {
  beforeEach(() => sendStoreRequest(adapters, 'purchase'));

  it.each(['offline', 'failing'])(
    'returns the cached status when the store is %s',
    async (state) => {
      await adapters.billing.setState(state);

      expect((await fetchStatus(adapters)).isSubscriber).toBe(true);
    },
  );

  it('ends the cached subscription at its expiry', async () => {
    await adapters.billing.setState('offline');

    jest.setSystemTime(new Date(2027, 1, 14, 12, 0));

    expect((await fetchStatus(adapters)).isSubscriber).toBe(false);
  });

  it('replaces the cache when the store reports a lapse', async () => {
    await adapters.billing.setState('lapsed');

    await fetchStatus(adapters);

    expect((await readCachedStatus(adapters)).isSubscriber).toBe(false);
  });
});

describe('sendStoreRequest', () => {
  it('does not call the store without a connection', async () => {
    adapters.network.isConnected = false;
    const purchase = jest.spyOn(adapters.billing, 'purchase');

    await expect(sendStoreRequest(adapters, 'purchase')).rejects.toMatchObject({ code: 'offline' });
    expect(purchase).not.toHaveBeenCalled();
  });

  it('grants a purchase whose status cannot be cached', async () => {
    console.error.mockImplementation(() => undefined);
    jest.spyOn(adapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    expect((await sendStoreRequest(adapters, 'purchase')).isSubscriber).toBe(true);
  });
});
