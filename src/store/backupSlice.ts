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
    /** For a change of account or data, after which the outcome no longer applies. */
    clearTransferOutcome: (state): TransferState =>
      state.status === 'running' ? state : { status: 'idle' },
  },
});

export const { setTransferState, clearTransferOutcome } = backupSlice.actions;
