import { hasRecords } from '@/db/recordPresenceRepository';

import { baseApi, createQueryFn } from './baseApi';

const recordPresenceApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    hasRecords: build.query<boolean, void>({
      queryFn: createQueryFn(({ database }) => hasRecords(database)),
      providesTags: ['Customer', 'Sale'],
    }),
  }),
});

export const { useHasRecordsQuery } = recordPresenceApi;
