import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Preferences } from '@/domain/preferences';
import type { AppContext } from '@/services/appContext';

import { baseApi } from './api/baseApi';
import { calendarSlice } from './calendarSlice';
import { preferencesSlice } from './preferencesSlice';

const rootReducer = combineSlices(baseApi, calendarSlice, preferencesSlice);

export function createStore(context: AppContext, preferences: Preferences) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { preferences },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = AppStore['dispatch'];
