import { deleteSale, findLastPayMethod } from '@/db/saleRepository';
import type { PayMethod, SaleDraft } from '@/domain/sale';
import { loadSaleDraft, submitSale, type SaleSource, type SaleSubmission } from '@/services/sales';

import { baseApi, createQueryFn } from './baseApi';

const saleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSaleDraft: build.query<SaleDraft | null, SaleSource>({
      queryFn: createQueryFn(({ database }, source) => loadSaleDraft(database, source, new Date())),
      providesTags: ['Sale', 'Reservation', 'Product'],
      // A draft depends on the current time, so each form loads its own.
      keepUnusedDataFor: 0,
    }),
    getLastPayMethod: build.query<PayMethod | null, string>({
      queryFn: createQueryFn(({ database }, customerId) => findLastPayMethod(database, customerId)),
      providesTags: ['Sale'],
    }),
    saveSale: build.mutation<void, SaleSubmission>({
      queryFn: createQueryFn(submitSale),
      invalidatesTags: ['Sale', 'Reservation', 'Customer'],
    }),
    deleteSale: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, saleId) =>
        database.transaction((transaction) => deleteSale(transaction, saleId)),
      ),
      invalidatesTags: ['Sale', 'Reservation', 'Customer'],
    }),
  }),
});

export const {
  useGetSaleDraftQuery,
  useLazyGetLastPayMethodQuery,
  useSaveSaleMutation,
  useDeleteSaleMutation,
} = saleApi;
