import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { getErrorCode } from '@/domain/errors';
import { FREE_STATUS, type SubscriptionStatus } from '@/domain/subscription';
import type { AppContext } from '@/services/appContext';
import { fetchStatus, sendStoreRequest, type StoreRequest } from '@/services/subscription';

interface BillingState {
  status: SubscriptionStatus;
  pendingRequest: StoreRequest | null;
  /** The only refresh whose result still applies; an older one could undo a purchase. */
  latestRefreshId: string | null;
}

export function createBillingState(status: SubscriptionStatus): BillingState {
  return { status, pendingRequest: null, latestRefreshId: null };
}

// These are thunks because RTK Query defers every tag invalidation while an endpoint is pending,
// and a store can take minutes to answer.
const createBillingThunk = createAsyncThunk.withTypes<{
  extra: AppContext;
  state: { subscription: BillingState };
}>();

export const refreshSubscription = createBillingThunk(
  'subscription/refresh',
  (_: void, { extra }) => fetchStatus(extra.adapters),
  // Closing the store's sheet foregrounds the app before the purchase has been recorded.
  { condition: (_, { getState }) => getState().subscription.pendingRequest === null },
);

export const requestSubscription = createBillingThunk(
  'subscription/request',
  (request: StoreRequest, { extra }) => sendStoreRequest(extra.adapters, request),
  { serializeError: (error) => ({ code: getErrorCode(error), message: String(error) }) },
);

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: createBillingState(FREE_STATUS),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(refreshSubscription.pending, (state, { meta }) => {
        state.latestRefreshId = meta.requestId;
      })
      .addCase(refreshSubscription.fulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.latestRefreshId) state.status = payload;
      })
      .addCase(requestSubscription.pending, (state, { meta }) => {
        state.pendingRequest = meta.arg;
      })
      .addCase(requestSubscription.fulfilled, (_state, { payload }) => createBillingState(payload))
      .addCase(requestSubscription.rejected, (state) => {
        state.pendingRequest = null;
      }),
});
