import {
  getCustomerOverview,
  getDeletionCounts,
  listCustomerHistory,
} from '@/db/customerHistoryRepository';
import { findCustomer, saveCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { getCustomerStats } from '@/db/customerStatsRepository';
import { listCustomItems } from '@/db/customItemRepository';
import type { Customer, CustomerInput } from '@/domain/customer';
import type { CustomerOverview, DeletionCounts, HistoryEntry } from '@/domain/customerHistory';
import type { CustomerFilter } from '@/domain/customerSearch';
import type { CustomerStats } from '@/domain/customerStats';
import type { CustomItem } from '@/domain/customItem';
import type { Page } from '@/domain/page';
import { deleteCustomer } from '@/services/customerDeletion';
import {
  FIRST_SEARCH_CURSOR,
  searchCustomers,
  type SearchCursor,
  type SearchPage,
} from '@/services/customerSearch';

import { baseApi, createQueryFn } from './baseApi';
import { OFFSET_PAGE_OPTIONS } from './pageOptions';

export interface CustomerEditorData {
  /** Null for a new customer. */
  customer: Customer | null;
  customItems: CustomItem[];
}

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
    getCustomerOverview: build.query<CustomerOverview, string>({
      queryFn: createQueryFn(({ database }, customerId) =>
        getCustomerOverview(database, customerId, new Date()),
      ),
      providesTags: ['Chart', 'Reservation', 'Sale'],
      // The next reservation depends on the current time.
      keepUnusedDataFor: 0,
    }),
    listCustomerHistory: build.infiniteQuery<Page<HistoryEntry>, string, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: customerId, pageParam }) =>
        listCustomerHistory(database, customerId, pageParam),
      ),
      providesTags: ['Reservation', 'Sale', 'Product'],
    }),
    /** Null when `customerId` is given and that customer is missing or deleted. */
    getCustomerEditorData: build.query<CustomerEditorData | null, string | undefined>({
      queryFn: createQueryFn(async ({ database }, customerId) => {
        const customer = customerId ? await findCustomer(database, customerId) : null;
        if (customerId && (!customer || customer.deleted)) return null;
        return { customer, customItems: await listCustomItems(database) };
      }),
      providesTags: ['Customer', 'Tag', 'CustomItem'],
    }),
    getDeletionCounts: build.query<DeletionCounts, string>({
      queryFn: createQueryFn(({ database }, customerId) =>
        getDeletionCounts(database, customerId, new Date()),
      ),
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
    deleteCustomer: build.mutation<void, string>({
      queryFn: createQueryFn(deleteCustomer),
      invalidatesTags: ['Customer', 'Tag', 'Chart', 'Photo', 'Reservation'],
    }),
  }),
});

export const {
  useGetCustomerQuery,
  useGetCustomerStatsQuery,
  useGetCustomerOverviewQuery,
  useListCustomerHistoryInfiniteQuery,
  useGetCustomerEditorDataQuery,
  useLazyGetDeletionCountsQuery,
  useCountCustomersQuery,
  useSearchCustomersInfiniteQuery,
  useSaveCustomerMutation,
  useDeleteCustomerMutation,
} = customerApi;
