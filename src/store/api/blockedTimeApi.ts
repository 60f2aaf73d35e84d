import type { BlockedTime } from '@/domain/reservation';
import type { OccurrenceDetail } from '@/domain/series';
import {
  findOccurrenceDetail,
  OCCURRENCE_REPOSITORIES,
  saveBlockedTime,
  type SaveOccurrenceRequest,
  type SaveOccurrenceResult,
} from '@/services/occurrences';

import { baseApi, createQueryFn } from './baseApi';

const blockedTimeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlockedTime: build.query<OccurrenceDetail<BlockedTime> | null, string>({
      queryFn: createQueryFn(({ database }, blockedTimeId) =>
        findOccurrenceDetail(database, OCCURRENCE_REPOSITORIES.blockedTime, blockedTimeId),
      ),
      providesTags: ['BlockedTime'],
    }),
    saveBlockedTime: build.mutation<SaveOccurrenceResult, SaveOccurrenceRequest<BlockedTime>>({
      queryFn: createQueryFn(saveBlockedTime),
      invalidatesTags: ['BlockedTime'],
    }),
  }),
});

export const { useGetBlockedTimeQuery, useSaveBlockedTimeMutation } = blockedTimeApi;
