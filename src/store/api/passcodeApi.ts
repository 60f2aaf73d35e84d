import type { BiometricsKind } from '@/adapters/biometrics';
import { removePasscode, savePasscode, setBiometricsEnabled } from '@/services/passcode';

import { replacePasscodeSettings } from '../lockSlice';
import { baseApi, createQueryFn } from './baseApi';

const passcodeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBiometricsKind: build.query<BiometricsKind | null, void>({
      queryFn: createQueryFn(({ adapters }) => adapters.biometrics.getKind()),
      // The owner can enrol or remove a face or finger at any time.
      keepUnusedDataFor: 0,
    }),
    savePasscode: build.mutation<void, string>({
      queryFn: createQueryFn(async ({ adapters }, passcode, { dispatch }) => {
        // Reminders that were already shown contain customer names.
        await adapters.notifier.dismissDelivered();
        dispatch(replacePasscodeSettings(await savePasscode(adapters, passcode)));
      }),
    }),
    removePasscode: build.mutation<void, void>({
      queryFn: createQueryFn(async ({ adapters }, _argument, { dispatch }) => {
        dispatch(replacePasscodeSettings(await removePasscode(adapters)));
      }),
    }),
    setBiometricsEnabled: build.mutation<void, boolean>({
      queryFn: createQueryFn(async ({ adapters }, isEnabled, { dispatch }) => {
        dispatch(replacePasscodeSettings(await setBiometricsEnabled(adapters, isEnabled)));
      }),
    }),
  }),
});

export const {
  useGetBiometricsKindQuery,
  useSavePasscodeMutation,
  useRemovePasscodeMutation,
  useSetBiometricsEnabledMutation,
} = passcodeApi;
