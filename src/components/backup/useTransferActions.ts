import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAppConfig } from '@/adapters/appConfig';
import type { SnapshotSummary } from '@/adapters/backend';
import { assertBackendAvailable } from '@/adapters/backendRequest';
import { assertRestorable } from '@/domain/snapshot';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useShowRequestError } from '@/hooks/useShowRequestError';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useFeatureGate } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';
import { useLazyGetAccountEmailQuery } from '@/store/api/accountApi';
import type { TransferState } from '@/store/backupSlice';
import { useAppDispatch } from '@/store/hooks';
import { runBackup, runRestore } from '@/store/transferThunks';

import { useReplaceConfirmation } from './useReplaceConfirmation';

/** Returns a check that reports, in this order, being offline, the paywall and sign-in. */
function useTransferGate() {
  const adapters = useAdapters();
  const requireFeature = useFeatureGate();
  const [getAccountEmail] = useLazyGetAccountEmailQuery();

  return async function requireTransferAccess(): Promise<boolean> {
    await assertBackendAvailable(adapters);
    if (!requireFeature('backup')) return false;
    const isSignedIn = (await getAccountEmail().unwrap()) !== null;
    if (!isSignedIn) router.navigate(routes.signIn);
    return isSignedIn;
  };
}

function useShowOutcome() {
  const { t } = useTranslation();
  const { showSuccess, showWarning } = useSnackbar();
  const showRequestError = useShowRequestError();

  return function showOutcome(state: TransferState): void {
    if (state.status === 'succeeded') {
      const { kind, missingPhotoCount: count } = state;
      if (count === 0) showSuccess(t(`backup.succeeded.${kind}`));
      else showWarning(t(`backup.succeededWithoutPhotos.${kind}`, { count }));
    } else if (state.status === 'failed') {
      if (state.errorCode === 'unauthorized') showRequestError({ code: state.errorCode });
      else showWarning(t(`backup.failed.${state.kind}`));
    }
  };
}

export function useBackupAction() {
  const dispatch = useAppDispatch();
  const requireTransferAccess = useTransferGate();
  const showOutcome = useShowOutcome();

  return useAction(async () => {
    if (await requireTransferAccess()) showOutcome(await dispatch(runBackup()));
  });
}

export function useRestoreAction() {
  const dispatch = useAppDispatch();
  const requireTransferAccess = useTransferGate();
  const confirmReplacement = useReplaceConfirmation();
  const showOutcome = useShowOutcome();

  return useAction(async (snapshot: SnapshotSummary) => {
    if (!(await requireTransferAccess())) return;
    assertRestorable(snapshot.schemaVersion, getAppConfig().schemaVersion);
    if (!(await confirmReplacement('restore', new Date(snapshot.createdAt)))) return;
    showOutcome(await dispatch(runRestore(snapshot)));
  });
}
