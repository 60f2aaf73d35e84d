import { findCustomer, saveCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { getCustomerStats } from '@/db/customerStatsRepository';
import type { Customer, CustomerInput } from '@/domain/customer';
import type { CustomerFilter } from '@/domain/customerSearch';
import type { CustomerStats } from '@/domain/customerStats';
import {
  FIRST_SEARCH_CURSOR,
  searchCustomers,
  type SearchCursor,
  type SearchPage,
} from '@/services/customerSearch';

import { baseApi, createQueryFn } from './baseApi';

const customerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Includes a deleted customer, whose fields are blank. */
    getCustomer: build.query<Customer | null, string>({
      queryFn: createQueryFn(({ database }, customerId) => findCustomer(database, customerId)),
      providesTags: ['Customer', 'Tag', 'CustomItem'],
    }),
    getCustomerStats: build.query<CustomerStats, string>({
      queryFn: createQueryFn(({ database }, customerId) => getCustomerStats(database, customerId)),
      providesTags: ['Sale', 'Reservation'],
    }),
    countCustomers: build.query<number, string[]>({
      queryFn: createQueryFn(({ database }, tagIds) => countCustomers(database, tagIds)),
      providesTags: ['Customer', 'Tag'],
    }),
    searchCustomers: build.infiniteQuery<SearchPage, CustomerFilter, SearchCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_SEARCH_CURSOR,
        getNextPageParam: (page) => page.nextCursor,
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }, { signal }) =>
        searchCustomers(database, queryArg, pageParam, signal),
      ),
      providesTags: ['Customer', 'Tag', 'CustomItem', 'Chart'],
      // Removing the entry of a superseded search aborts its chart scan.
      keepUnusedDataFor: 0,
    }),
    saveCustomer: build.mutation<void, CustomerInput>({
      queryFn: createQueryFn(({ database }, customer) =>
        database.transaction((transaction) => saveCustomer(transaction, customer)),
      ),
      invalidatesTags: ['Customer', 'Tag'],
    }),
  }),
});

export const {
  useGetCustomerQuery,
  useGetCustomerStatsQuery,
  useCountCustomersQuery,
  useSearchCustomersInfiniteQuery,
  useSaveCustomerMutation,
} = customerApi;
