import type { Dispatch } from '@reduxjs/toolkit';

import { listRetainedEntries } from '@/db/catalog';
import type { Preferences } from '@/domain/preferences';
import type { RetainedDatabase } from '@/domain/retainedDatabase';
import { deleteRetainedDatabase, undoRestore } from '@/services/retainedDatabase';

import { clearTransferOutcome } from '../backupSlice';
import { replacePreferences } from '../preferencesSlice';
import { backendApi } from './backendApi';
import { baseApi, createQueryFn, DATABASE_TAGS } from './baseApi';

/** Brings the screens up to date after another database has become live. */
export function publishReplacedData(dispatch: Dispatch, preferences: Preferences): void {
  dispatch(replacePreferences(preferences));
  dispatch(clearTransferOutcome());
  dispatch(baseApi.util.invalidateTags([...DATABASE_TAGS]));
  dispatch(backendApi.util.invalidateTags(['RetainedDatabase']));
}

const retainedDatabaseApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    listRetainedDatabases: build.query<RetainedDatabase[], void>({
      queryFn: createQueryFn(({ catalog }) => listRetainedEntries(catalog)),
      providesTags: ['RetainedDatabase'],
    }),
    undoRestore: build.mutation<void, string>({
      queryFn: createQueryFn(async (context, name, { dispatch }) =>
        publishReplacedData(dispatch, await undoRestore(context, name)),
      ),
    }),
    deleteRetainedDatabase: build.mutation<void, string>({
      queryFn: createQueryFn((context, name) => deleteRetainedDatabase(context, name)),
      invalidatesTags: ['RetainedDatabase'],
    }),
  }),
});

export const {
  useListRetainedDatabasesQuery,
  useUndoRestoreMutation,
  useDeleteRetainedDatabaseMutation,
} = retainedDatabaseApi;
