import type { SetupInput } from '@/domain/setup';
import { completeSetup, dismissSetup, isSetupOffered } from '@/services/setup';

import { baseApi, createQueryFn } from './baseApi';

const setupApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    isSetupOffered: build.query<boolean, void>({
      queryFn: createQueryFn(isSetupOffered),
      providesTags: ['Setup', 'Product', 'Customer'],
    }),
    dismissSetup: build.mutation<void, void>({
      queryFn: createQueryFn(dismissSetup),
      invalidatesTags: ['Setup'],
    }),
    completeSetup: build.mutation<void, SetupInput>({
      queryFn: createQueryFn(completeSetup),
      invalidatesTags: ['Setup', 'Product', 'CustomItem'],
    }),
  }),
});

export const { useIsSetupOfferedQuery, useDismissSetupMutation, useCompleteSetupMutation } =
  setupApi;
