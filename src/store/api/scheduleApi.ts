import {
  countOpenReservations,
  getMonthSummary,
  listDayEntries,
  listOpenReservations,
} from '@/db/scheduleRepository';
import type { LocalDate, YearMonth } from '@/domain/date';
import type { Page } from '@/domain/page';
import type { MonthSummary, ScheduledReservation, ScheduleEntry } from '@/domain/schedule';
import { setUnsoldStatus, type UnsoldStatusChange } from '@/services/openReservations';

import { baseApi, createQueryFn } from './baseApi';
import { OFFSET_PAGE_OPTIONS } from './pageOptions';

const RESERVATION_TAGS = ['Reservation', 'Customer', 'Product', 'Sale'] as const;

const scheduleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMonthSummary: build.query<MonthSummary, YearMonth>({
      queryFn: createQueryFn(({ database }, month) => getMonthSummary(database, month)),
      providesTags: ['Reservation', 'BlockedTime'],
    }),
    listDayEntries: build.query<ScheduleEntry[], LocalDate>({
      queryFn: createQueryFn(({ database }, date) => listDayEntries(database, date)),
      providesTags: [...RESERVATION_TAGS, 'BlockedTime'],
    }),
    countOpenReservations: build.query<number, LocalDate>({
      queryFn: createQueryFn(({ database }, today) => countOpenReservations(database, today)),
      providesTags: ['Reservation'],
    }),
    listOpenReservations: build.infiniteQuery<Page<ScheduledReservation>, LocalDate, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { queryArg: today, pageParam }) =>
        listOpenReservations(database, today, pageParam),
      ),
      providesTags: RESERVATION_TAGS,
    }),
    setUnsoldStatus: build.mutation<void, UnsoldStatusChange>({
      queryFn: createQueryFn(setUnsoldStatus),
      invalidatesTags: ['Reservation'],
    }),
  }),
});

export const {
  useGetMonthSummaryQuery,
  useListDayEntriesQuery,
  useCountOpenReservationsQuery,
  useListOpenReservationsInfiniteQuery,
  useSetUnsoldStatusMutation,
} = scheduleApi;
