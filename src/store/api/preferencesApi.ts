import type { Preferences } from '@/domain/preferences';
import { storedPreferences } from '@/services/storedPreferences';

import { replacePreferences } from '../preferencesSlice';
import type { RootState } from '../store';
import { baseApi, createQueryFn } from './baseApi';

const preferencesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Applies the changes at once, and reverts them if they cannot be stored. */
    updatePreferences: build.mutation<void, Partial<Preferences>>({
      queryFn: createQueryFn(async ({ adapters }, changes, { dispatch, getState }) => {
        const previousPreferences = (getState() as RootState).preferences;
        const preferences = { ...previousPreferences, ...changes };
        dispatch(replacePreferences(preferences));
        try {
          await storedPreferences.write(adapters.keyValueStorage, preferences);
        } catch (error) {
          dispatch(replacePreferences(previousPreferences));
          throw error;
        }
      }),
    }),
  }),
});

export const { useUpdatePreferencesMutation } = preferencesApi;
