import type { Dispatch } from '@reduxjs/toolkit';

import { getAppConfig } from '@/adapters/appConfig';
import type { SnapshotSummary } from '@/adapters/backend';
import { getErrorCode } from '@/domain/errors';
import { INITIAL_PROGRESS, type TransferKind } from '@/domain/transferProgress';
import type { AppContext } from '@/services/appContext';
import { createBackup } from '@/services/backup/createBackup';
import { restoreSnapshot } from '@/services/backup/restoreSnapshot';
import type { TransferOptions } from '@/services/backup/transfer';
import { storedLastBackupAt } from '@/services/session';

import { createSignedInBackend } from './api/accountApi';
import { backendApi } from './api/backendApi';
import { publishReplacedData } from './api/retainedDatabaseApi';
import { setTransferState, type TransferState } from './backupSlice';
import type { RootState } from './store';

type TransferTask = (
  context: AppContext,
  options: TransferOptions,
  dispatch: Dispatch,
) => Promise<{ missingPhotoCount: number }>;

let abortController: AbortController | undefined;

export function cancelTransfer(): void {
  abortController?.abort();
}

/** The thunk resolves to the final state, which is idle after a cancellation. It never rejects. */
function createTransferThunk(kind: TransferKind, task: TransferTask) {
  return async (
    dispatch: Dispatch,
    getState: () => RootState,
    context: AppContext,
  ): Promise<TransferState> => {
    if (getState().backup.status === 'running') return getState().backup;
    abortController = new AbortController();
    const { signal } = abortController;
    const onProgress: TransferOptions['onProgress'] = (progress) =>
      dispatch(setTransferState({ status: 'running', kind, progress }));

    onProgress(INITIAL_PROGRESS);
    try {
      const backend = await createSignedInBackend(context.adapters, signal);
      const { schemaVersion } = getAppConfig();
      const { missingPhotoCount } = await task(
        context,
        { backend, schemaVersion, signal, onProgress },
        dispatch,
      );
      dispatch(setTransferState({ status: 'succeeded', kind, missingPhotoCount }));
    } catch (error) {
      const errorCode = getErrorCode(error);
      dispatch(
        setTransferState(
          signal.aborted ? { status: 'idle' } : { status: 'failed', kind, errorCode },
        ),
      );
    }
    return getState().backup;
  };
}

export function runBackup() {
  return createTransferThunk('backup', async (context, options, dispatch) => {
    const result = await createBackup(context, options);
    await storedLastBackupAt.write(context.adapters.keyValueStorage, result.createdAt);
    dispatch(backendApi.util.invalidateTags(['Snapshot', 'LastBackup']));
    return result;
  });
}

export function runRestore(snapshot: SnapshotSummary) {
  return createTransferThunk('restore', async (context, options, dispatch) => {
    const result = await restoreSnapshot(context, snapshot, options);
    publishReplacedData(dispatch, result.preferences);
    return result;
  });
}
