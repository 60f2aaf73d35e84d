import {
  countOpenReservations,
  getMonthSummary,
  listDayEntries,
  listOpenReservations,
  OPEN_RESERVATION_PAGE_SIZE,
  type OpenReservationCursor,
} from '@/db/scheduleRepository';
import type { LocalDate, YearMonth } from '@/domain/date';
import type { MonthSummary, ScheduledReservation, ScheduleEntry } from '@/domain/schedule';

import { baseApi, createQueryFn } from './baseApi';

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
    listOpenReservations: build.infiniteQuery<
      ScheduledReservation[],
      LocalDate,
      OpenReservationCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage[OPEN_RESERVATION_PAGE_SIZE - 1],
      },
      queryFn: createQueryFn(({ database }, { queryArg: today, pageParam }) =>
        listOpenReservations(database, today, pageParam),
      ),
      providesTags: RESERVATION_TAGS,
    }),
  }),
});

export const {
  useGetMonthSummaryQuery,
  useListDayEntriesQuery,
  useCountOpenReservationsQuery,
  useListOpenReservationsInfiniteQuery,
} = scheduleApi;
