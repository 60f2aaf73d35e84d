import type { Customer } from '@/domain/customer';
import type { LocalDate } from '@/domain/date';
import type { OverdueCustomer } from '@/domain/followUp';
import type { Page } from '@/domain/page';
import { listBirthdayCustomers, listOverdueCustomers } from '@/services/followUp';

import { baseApi, createQueryFn } from './baseApi';
import { OFFSET_PAGE_OPTIONS } from './pageOptions';

const followUpApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOverdueCustomers: build.infiniteQuery<Page<OverdueCustomer>, LocalDate, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: today, pageParam }) =>
        listOverdueCustomers(database, today, pageParam),
      ),
      providesTags: ['Customer', 'Reservation', 'Sale'],
    }),
    listBirthdayCustomers: build.infiniteQuery<Page<Customer>, LocalDate, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: today, pageParam }) =>
        listBirthdayCustomers(database, today, pageParam),
      ),
      providesTags: ['Customer'],
    }),
  }),
});

export const { useListOverdueCustomersInfiniteQuery, useListBirthdayCustomersInfiniteQuery } =
  followUpApi;
