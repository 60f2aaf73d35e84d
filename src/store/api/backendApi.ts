import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ErrorCode } from '@/domain/errors';

/**
 * The endpoints that wait for the network. They are separate from baseApi because RTK Query defers
 * an API's invalidations while any of its requests is pending.
 */
export const backendApi = createApi({
  reducerPath: 'backendApi',
  baseQuery: fakeBaseQuery<{ code: ErrorCode; message: string }>(),
  tagTypes: ['Session', 'Snapshot', 'LastBackup', 'RetainedDatabase'],
  endpoints: () => ({}),
});
