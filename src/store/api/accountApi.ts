import type { Dispatch } from '@reduxjs/toolkit';

import type { Adapters } from '@/adapters/adapters';
import { createBackend, type Backend, type Verification } from '@/adapters/backend';
import { AppError } from '@/domain/errors';
import type { Language } from '@/domain/preferences';
import { readSession, removeSession, storedLastBackupAt, writeSession } from '@/services/session';

import { clearTransferOutcome } from '../backupSlice';
import { backendApi } from './backendApi';
import { createQueryFn } from './baseApi';

export async function createSignedInBackend(
  adapters: Adapters,
  signal?: AbortSignal,
): Promise<Backend> {
  const session = await readSession(adapters);
  if (!session) throw new AppError('unauthorized', 'Secure storage has no session');
  return createBackend(adapters, { token: session.token, signal });
}

async function endSession(adapters: Adapters, dispatch: Dispatch): Promise<void> {
  dispatch(clearTransferOutcome());
  await removeSession(adapters);
}

async function removeAccountData(adapters: Adapters, dispatch: Dispatch): Promise<void> {
  await endSession(adapters, dispatch);
  await storedLastBackupAt.remove(adapters.keyValueStorage);
}

const accountApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null when signed out. The token never enters the store. */
    getAccountEmail: build.query<string | null, void>({
      queryFn: createQueryFn(async ({ adapters }) => (await readSession(adapters))?.email ?? null),
      providesTags: ['Session'],
    }),
    requestCode: build.mutation<void, { email: string; language: Language }>({
      queryFn: createQueryFn(({ adapters }, { email, language }) =>
        createBackend(adapters).requestCode({ email }, language),
      ),
    }),
    verifyCode: build.mutation<Verification['status'], { email: string; code: string }>({
      queryFn: createQueryFn(async ({ adapters }, { email, code }) => {
        const verification = await createBackend(adapters).verifyCode({ email, code });
        if (verification.status === 'verified') {
          await writeSession(adapters, { ...verification.session, email });
        }
        return verification.status;
      }),
      invalidatesTags: ['Session'],
    }),
    /** Keeps the time of the last backup, so that the calendar goes on reminding the owner. */
    discardExpiredSession: build.mutation<void, void>({
      queryFn: createQueryFn(({ adapters }, _argument, { dispatch }) =>
        endSession(adapters, dispatch),
      ),
      invalidatesTags: ['Session'],
    }),
    signOut: build.mutation<void, void>({
      queryFn: createQueryFn(async ({ adapters }, _argument, { dispatch }) => {
        const backend = await createSignedInBackend(adapters);
        await removeAccountData(adapters, dispatch);
        // Signing out works offline: a token that cannot be revoked is gone and expires unused.
        void backend.signOut().catch(() => undefined);
      }),
      invalidatesTags: ['Session', 'LastBackup'],
    }),
    deleteAccount: build.mutation<void, void>({
      queryFn: createQueryFn(async ({ adapters }, _argument, { dispatch }) => {
        await (await createSignedInBackend(adapters)).deleteAccount();
        await removeAccountData(adapters, dispatch);
      }),
      invalidatesTags: ['Session', 'LastBackup'],
    }),
  }),
});

export const {
  useGetAccountEmailQuery,
  useLazyGetAccountEmailQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useDiscardExpiredSessionMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
} = accountApi;
