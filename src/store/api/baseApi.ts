import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getErrorCode, type ErrorCode } from '@/domain/errors';
import type { AppContext } from '@/services/appContext';

interface ApiError {
  code: ErrorCode;
  message: string;
}

/** A query provides every resource that it reads; a mutation invalidates every one that it writes. */
export const DATABASE_TAGS = [
  'Customer',
  'Tag',
  'CustomItem',
  'Chart',
  'Photo',
  'Reservation',
  'BlockedTime',
  'Product',
  'Sale',
] as const;

export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: [...DATABASE_TAGS, 'Setup'],
  endpoints: () => ({}),
});

/** Adapts an operation on the AppContext to RTK Query's `queryFn`. */
export function createQueryFn<Result, Argument>(
  operation: (context: AppContext, argument: Argument, api: BaseQueryApi) => Promise<Result>,
) {
  return async (
    argument: Argument,
    api: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ApiError }> => {
    try {
      const result = await operation(api.extra as AppContext, argument, api);
      // RTK Query rejects undefined as data, which is what a void operation returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: { code: getErrorCode(error), message: String(error) } };
    }
  };
}
