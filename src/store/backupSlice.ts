import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '@/domain/errors';
import type { TransferKind, TransferProgress } from '@/domain/transferProgress';

/** The latest backup or restore. It is in the store because a backup outlives its screen. */
export type TransferState =
  | { status: 'idle' }
  | { status: 'running'; kind: TransferKind; progress: TransferProgress }
  | { status: 'succeeded'; kind: TransferKind; missingPhotoCount: number }
  | { status: 'failed'; kind: TransferKind; errorCode: ErrorCode };

export const backupSlice = createSlice({
  name: 'backup',
  initialState: (): TransferState => ({ status: 'idle' }),
  reducers: {
    setTransferState: (_state, action: PayloadAction<TransferState>) => action.payload,
  },
});

export const { setTransferState } = backupSlice.actions;
