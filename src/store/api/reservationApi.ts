import type { Product } from '@/domain/product';
import {
  listLastServices,
  loadReservationForm,
  type ReservationFormData,
  type ReservationFormParams,
} from '@/services/reservationForm';
import {
  saveReservation,
  type SaveReservationRequest,
  type SaveReservationResult,
} from '@/services/saveReservation';

import { baseApi, createQueryFn } from './baseApi';

const reservationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReservationForm: build.query<ReservationFormData | null, ReservationFormParams>({
      queryFn: createQueryFn(({ database }, params) => loadReservationForm(database, params)),
      providesTags: ['Reservation', 'Customer', 'Product', 'Sale'],
      // A new reservation's defaults depend on the current time.
      keepUnusedDataFor: 0,
    }),
    listLastServices: build.query<Product[], string>({
      queryFn: createQueryFn(({ database }, customerId) => listLastServices(database, customerId)),
      providesTags: ['Reservation', 'Product', 'Sale'],
    }),
    saveReservation: build.mutation<SaveReservationResult, SaveReservationRequest>({
      queryFn: createQueryFn(saveReservation),
      invalidatesTags: ['Reservation', 'Customer', 'Sale'],
    }),
  }),
});

export const { useGetReservationFormQuery, useListLastServicesQuery, useSaveReservationMutation } =
  reservationApi;
