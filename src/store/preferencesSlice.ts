import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    replacePreferences: (_state, action: PayloadAction<Preferences>) => action.payload,
  },
});

export const { replacePreferences } = preferencesSlice.actions;
