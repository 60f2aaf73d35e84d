import { deleteCustomItem, listCustomItems, reorderCustomItems } from '@/db/customItemRepository';
import type { CustomItemWithCount } from '@/domain/customItem';
import { saveCustomItemWithValues, type CustomItemEdit } from '@/services/customItems';

import { baseApi, createQueryFn } from './baseApi';

const customItemApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Includes inactive items, whose values remain on customers. */
    listCustomItems: build.query<CustomItemWithCount[], void>({
      queryFn: createQueryFn(({ database }) => listCustomItems(database)),
      providesTags: ['CustomItem', 'Customer'],
    }),
    saveCustomItem: build.mutation<void, CustomItemEdit>({
      queryFn: createQueryFn(saveCustomItemWithValues),
      invalidatesTags: ['CustomItem', 'Customer'],
    }),
    reorderCustomItems: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ database }, itemIds) =>
        database.transaction((transaction) => reorderCustomItems(transaction, itemIds)),
      ),
      invalidatesTags: ['CustomItem'],
    }),
    deleteCustomItem: build.mutation<void, string>({
      queryFn: createQueryFn(({ database }, itemId) => deleteCustomItem(database, itemId)),
      invalidatesTags: ['CustomItem'],
    }),
  }),
});

export const {
  useListCustomItemsQuery,
  useSaveCustomItemMutation,
  useReorderCustomItemsMutation,
  useDeleteCustomItemMutation,
} = customItemApi;
