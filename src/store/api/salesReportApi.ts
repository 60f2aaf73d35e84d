import { listSales } from '@/db/saleListRepository';
import {
  getCustomerBreakdown,
  getItemBreakdown,
  getPayMethodBreakdown,
} from '@/db/salesBreakdownRepository';
import { findFirstSaleDate, getSalesSummary } from '@/db/salesSummaryRepository';
import type { DateRange, LocalDate } from '@/domain/date';
import type { ComparedSpans, SalesPeriod } from '@/domain/salesPeriod';
import type {
  CustomerBreakdown,
  ItemBreakdown,
  PayMethodBreakdown,
  SaleListCursor,
  SaleListPage,
  SalesSummary,
} from '@/domain/salesReport';

import { baseApi, createQueryFn } from './baseApi';

const salesReportApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSalesSummary: build.query<
      SalesSummary,
      { period: SalesPeriod; comparedSpans: ComparedSpans | null }
    >({
      queryFn: createQueryFn(({ database }, { period, comparedSpans }) =>
        getSalesSummary(database, period, comparedSpans),
      ),
      providesTags: ['Sale', 'Customer'],
    }),
    getFirstSaleDate: build.query<LocalDate | null, void>({
      queryFn: createQueryFn(({ database }) => findFirstSaleDate(database)),
      providesTags: ['Sale'],
    }),
    listSales: build.infiniteQuery<SaleListPage, DateRange, SaleListCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createQueryFn(({ database }, { queryArg, pageParam }) =>
        listSales(database, queryArg, pageParam),
      ),
      providesTags: ['Sale', 'Customer'],
    }),
    getPayMethodBreakdown: build.query<PayMethodBreakdown, DateRange>({
      queryFn: createQueryFn(({ database }, range) => getPayMethodBreakdown(database, range)),
      providesTags: ['Sale'],
    }),
    getItemBreakdown: build.query<ItemBreakdown, DateRange>({
      queryFn: createQueryFn(({ database }, range) => getItemBreakdown(database, range)),
      providesTags: ['Sale'],
    }),
    getCustomerBreakdown: build.query<CustomerBreakdown, DateRange>({
      queryFn: createQueryFn(({ database }, range) => getCustomerBreakdown(database, range)),
      providesTags: ['Sale', 'Customer'],
    }),
  }),
});

export const {
  useGetSalesSummaryQuery,
  useGetFirstSaleDateQuery,
  useListSalesInfiniteQuery,
  useGetPayMethodBreakdownQuery,
  useGetItemBreakdownQuery,
  useGetCustomerBreakdownQuery,
} = salesReportApi;
