import { listOverlaps } from '@/db/overlapRepository';
import type { SeriesScope } from '@/domain/series';
import type { TimeRange } from '@/domain/time';
import type { Overlap, TimeSlot } from '@/domain/timeSlot';
import { deleteOccurrence, rescheduleOccurrence, type OccurrenceKey } from '@/services/occurrences';

import { baseApi, createQueryFn } from './baseApi';

const TAGS_BY_KIND = { reservation: 'Reservation', blockedTime: 'BlockedTime' } as const;

/** The endpoints that reservations and blocked times share. */
const occurrenceApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOverlaps: build.query<Overlap[], { slots: TimeSlot[]; excludedIds: string[] }>({
      queryFn: createQueryFn(({ database }, { slots, excludedIds }) =>
        listOverlaps(database, slots, excludedIds),
      ),
      providesTags: ['Reservation', 'BlockedTime', 'Customer'],
    }),
    reschedule: build.mutation<Overlap[], OccurrenceKey & TimeRange>({
      queryFn: createQueryFn(rescheduleOccurrence),
      invalidatesTags: (_result, _error, { kind }) => [TAGS_BY_KIND[kind]],
    }),
    deleteOccurrence: build.mutation<void, OccurrenceKey & { scope: SeriesScope }>({
      queryFn: createQueryFn(deleteOccurrence),
      // Deleting a reservation detaches its sale.
      invalidatesTags: (_result, _error, { kind }) => [TAGS_BY_KIND[kind], 'Sale'],
    }),
  }),
});

export const { useListOverlapsQuery, useRescheduleMutation, useDeleteOccurrenceMutation } =
  occurrenceApi;
