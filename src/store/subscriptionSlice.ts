import { createAsyncThunk, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { getErrorCode } from '@/domain/errors';
import { FREE_STATUS } from '@/domain/subscription';
import type { AppContext } from '@/services/appContext';
import { fetchStatus, sendStoreRequest, type StoreRequest } from '@/services/subscription';

// These are thunks because RTK Query defers every tag invalidation while an endpoint is pending,
// and a store can take minutes to answer.
const createAppThunk = createAsyncThunk.withTypes<{ extra: AppContext }>();

export const refreshSubscription = createAppThunk('subscription/refresh', (_: void, { extra }) =>
  fetchStatus(extra.adapters),
);

export const requestSubscription = createAppThunk(
  'subscription/request',
  (request: StoreRequest, { extra }) => sendStoreRequest(extra.adapters, request),
  { serializeError: (error) => ({ code: getErrorCode(error), message: String(error) }) },
);

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: FREE_STATUS,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(refreshSubscription.fulfilled, requestSubscription.fulfilled),
      (_state, action) => action.payload,
    ),
});
