import { DEFAULT_PREFERENCES, preferencesSchema } from '@/domain/preferences';

import { defineStoredValue } from './storedValue';

export const storedPreferences = defineStoredValue(
  'preferences',
  preferencesSchema,
  DEFAULT_PREFERENCES,
);
