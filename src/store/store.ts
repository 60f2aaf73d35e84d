import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { AppContext } from '@/services/appContext';

import { backendApi } from './api/backendApi';
import { baseApi } from './api/baseApi';
import { backupSlice } from './backupSlice';
import { calendarSlice } from './calendarSlice';
import { lockSlice } from './lockSlice';
import { preferencesSlice } from './preferencesSlice';
import { salesSlice } from './salesSlice';
import { subscriptionSlice } from './subscriptionSlice';

const rootReducer = combineSlices(
  baseApi,
  backendApi,
  backupSlice,
  calendarSlice,
  lockSlice,
  preferencesSlice,
  salesSlice,
  subscriptionSlice,
);

export function createStore(context: AppContext, preloadedState: Partial<RootState>) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, backendApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
