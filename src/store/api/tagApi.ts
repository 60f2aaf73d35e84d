import { listTags } from '@/db/tagRepository';
import type { Tag, TagWithCount } from '@/domain/tag';
import { deleteTagAndReindex, saveTagAndReindex } from '@/services/tags';

import { baseApi, createQueryFn } from './baseApi';

const tagApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query<TagWithCount[], void>({
      queryFn: createQueryFn(({ database }) => listTags(database)),
      providesTags: ['Tag', 'Customer'],
    }),
    saveTag: build.mutation<void, Tag>({
      queryFn: createQueryFn(saveTagAndReindex),
      invalidatesTags: ['Tag'],
    }),
    deleteTag: build.mutation<void, string>({
      queryFn: createQueryFn(deleteTagAndReindex),
      invalidatesTags: ['Tag', 'Customer'],
    }),
  }),
});

export const { useListTagsQuery, useSaveTagMutation, useDeleteTagMutation } = tagApi;
