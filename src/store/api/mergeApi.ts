import { findMergeCandidate } from '@/db/customerMergeRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { listDuplicatePairs } from '@/db/duplicateRepository';
import type { DuplicatePair, MergeCandidate, MergePair } from '@/domain/customerMerge';
import type { CustomItem } from '@/domain/customItem';
import type { Page } from '@/domain/page';
import { mergeCustomers, type MergeRequest } from '@/services/mergeCustomers';

import { baseApi, createQueryFn } from './baseApi';
import { OFFSET_PAGE_OPTIONS } from './pageOptions';

export interface MergeComparison extends MergePair<MergeCandidate> {
  customItems: CustomItem[];
}

const mergeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDuplicatePairs: build.infiniteQuery<Page<DuplicatePair>, void, number>({
      infiniteQueryOptions: OFFSET_PAGE_OPTIONS,
      queryFn: createQueryFn(({ database }, { pageParam }) =>
        listDuplicatePairs(database, pageParam),
      ),
      providesTags: ['Customer'],
    }),
    /** Null when either customer is missing or deleted. */
    getMergeComparison: build.query<MergeComparison | null, { firstId: string; secondId: string }>({
      queryFn: createQueryFn(async ({ database }, { firstId, secondId }) => {
        const first = await findMergeCandidate(database, firstId);
        const second = await findMergeCandidate(database, secondId);
        return first && second && { first, second, customItems: await listCustomItems(database) };
      }),
      providesTags: ['Customer', 'CustomItem', 'Chart', 'Reservation', 'Sale'],
    }),
    mergeCustomers: build.mutation<void, MergeRequest>({
      queryFn: createQueryFn(mergeCustomers),
      invalidatesTags: ['Customer', 'Tag', 'CustomItem', 'Chart', 'Reservation', 'Sale'],
    }),
  }),
});

export const {
  useListDuplicatePairsInfiniteQuery,
  useGetMergeComparisonQuery,
  useMergeCustomersMutation,
} = mergeApi;
