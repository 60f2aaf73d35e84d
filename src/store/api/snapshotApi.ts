import type { SnapshotSummary } from '@/adapters/backend';
import { storedLastBackupAt } from '@/services/session';

import { createSignedInBackend } from './accountApi';
import { backendApi } from './backendApi';
import { createQueryFn } from './baseApi';

const snapshotApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    /** An ISO 8601 instant, or null when no backup is known. */
    getLastBackupAt: build.query<string | null, void>({
      queryFn: createQueryFn(({ adapters }) => storedLastBackupAt.read(adapters.keyValueStorage)),
      providesTags: ['LastBackup'],
    }),
    /** Takes the account's email as the cache key, and updates the time of the last backup. */
    listSnapshots: build.query<SnapshotSummary[], string>({
      queryFn: createQueryFn(async ({ adapters }, _email, { dispatch, signal }) => {
        const snapshots = await (await createSignedInBackend(adapters, signal)).listSnapshots();
        await storedLastBackupAt.write(adapters.keyValueStorage, snapshots[0]?.createdAt ?? null);
        dispatch(backendApi.util.invalidateTags(['LastBackup']));
        return snapshots;
      }),
      providesTags: ['Snapshot'],
      // A cached 401 must not outlive its session.
      keepUnusedDataFor: 0,
    }),
    deleteSnapshot: build.mutation<void, string>({
      queryFn: createQueryFn(async ({ adapters }, snapshotId) =>
        (await createSignedInBackend(adapters)).deleteSnapshot(snapshotId),
      ),
      invalidatesTags: (_result, error) =>
        !error || error.code === 'notFound' ? ['Snapshot'] : [],
    }),
  }),
});

export const { useGetLastBackupAtQuery, useListSnapshotsQuery, useDeleteSnapshotMutation } =
  snapshotApi;
