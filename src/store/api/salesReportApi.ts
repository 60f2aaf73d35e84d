import { listSales } from '@/db/saleListRepository';
import { getSalesBreakdown } from '@/db/salesBreakdownRepository';
import { findFirstSaleDate, getSalesSummary } from '@/db/salesSummaryRepository';
import type { DateRange, LocalDate } from '@/domain/date';
import type { ComparedSpans, SalesPeriod } from '@/domain/salesPeriod';
import type {
  SaleListCursor,
  SaleListPage,
  SalesBreakdown,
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
    getSalesBreakdown: build.query<SalesBreakdown, DateRange>({
      queryFn: createQueryFn(({ database }, range) => getSalesBreakdown(database, range)),
      providesTags: ['Sale', 'Customer'],
    }),
  }),
});

export const {
  useGetSalesSummaryQuery,
  useGetFirstSaleDateQuery,
  useListSalesInfiniteQuery,
  useGetSalesBreakdownQuery,
} = salesReportApi;
