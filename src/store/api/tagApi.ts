import { deleteTag, listTags, saveTag } from '@/db/tagRepository';
import type { Tag, TagWithCount } from '@/domain/tag';

import { baseApi, createQueryFn } from './baseApi';

const tagApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query<TagWithCount[], void>({
      queryFn: createQueryFn(({ database }) => listTags(database)),
      providesTags: ['Tag', 'Customer'],
    }),
    saveTag: build.mutation<void, Tag>({
      queryFn: createQueryFn(({ database }, tag) => saveTag(database, tag)),
      invalidatesTags: ['Tag'],
    }),
    deleteTag: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, tagId) => deleteTag(database, tagId)),
      invalidatesTags: ['Tag', 'Customer'],
    }),
  }),
});

export const { useListTagsQuery, useSaveTagMutation, useDeleteTagMutation } = tagApi;
