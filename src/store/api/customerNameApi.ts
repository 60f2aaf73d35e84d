import { listCustomersByName } from '@/db/customerNameRepository';
import type { CustomerSummary } from '@/domain/customerSelection';

import { baseApi, createQueryFn } from './baseApi';

const customerNameApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCustomersByName: build.query<CustomerSummary[], string>({
      queryFn: createQueryFn(({ database }, name) => listCustomersByName(database, name)),
      providesTags: ['Customer'],
      // Each keystroke creates an entry.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListCustomersByNameQuery } = customerNameApi;
