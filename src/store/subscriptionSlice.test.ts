import { configureStore } from '@reduxjs/toolkit';

import { FREE_STATUS } from '@/domain/subscription';
import { createTestAdapters } from '@tests/support/createTestContext';

import { refreshSubscription, requestSubscription, subscriptionSlice } from './subscriptionSlice';

let adapters;
let store;

beforeEach(() => {
  adapters = createTestAdapters();
  store = configureStore({
    reducer: { subscription: subscriptionSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { adapters } } }),
  });
});

describe('refreshSubscription', () => {
  it('does not undo a purchase that completed while it was pending', async () => {
    let resolveStatus;
    jest
      .spyOn(adapters.billing, 'getStatus')
      .mockReturnValueOnce(new Promise((resolve) => (resolveStatus = resolve)));
    const refresh = store.dispatch(refreshSubscription());
    await store.dispatch(requestSubscription('purchase'));

    resolveStatus(FREE_STATUS);
    await refresh;

    expect(store.getState().subscription.status.isSubscriber).toBe(true);
  });

  it('does not call the store while a purchase is pending', async () => {
    jest.spyOn(adapters.billing, 'purchase').mockReturnValue(new Promise(() => {}));
    const getStatus = jest.spyOn(adapters.billing, 'getStatus');
    store.dispatch(requestSubscription('purchase'));

    await store.dispatch(refreshSubscription());

    expect(getStatus).not.toHaveBeenCalled();
  });

  it('works again after a purchase failed', async () => {
    await adapters.billing.setState('failing');
    await store.dispatch(requestSubscription('purchase'));
    await adapters.billing.setState('subscribed');

    await store.dispatch(refreshSubscription());

    expect(store.getState().subscription.status.isSubscriber).toBe(true);
  });
});
