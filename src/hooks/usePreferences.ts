import type { Preferences } from '@/domain/preferences';
import { useUpdatePreferencesMutation } from '@/store/api/preferencesApi';
import { useAppSelector } from '@/store/hooks';

import { useSnackbar } from './useSnackbar';

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}

/** Returns a function that applies changes at once and shows an error if they cannot be stored. */
export function useUpdatePreferences() {
  const [updatePreferences] = useUpdatePreferencesMutation();
  const { showError } = useSnackbar();
  return (changes: Partial<Preferences>) =>
    void updatePreferences(changes).unwrap().catch(showError);
}
