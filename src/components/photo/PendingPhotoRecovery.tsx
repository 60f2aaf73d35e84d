import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import { useRecoverPendingPhotosMutation } from '@/store/api/photoApi';

/** Android can kill the app while the library is open. This reopens the form with the selection. */
export function PendingPhotoRecovery() {
  const { t } = useTranslation();
  const { showWarning, showError } = useSnackbar();
  const [recoverPendingPhotos] = useRecoverPendingPhotosMutation();

  async function reopenForm() {
    const recovered = await recoverPendingPhotos().unwrap();
    if (recovered === null) return;
    const { pathname, params } = recovered.formRoute;
    router.push({ pathname, params: { ...params, recoveredPhotos: recovered.hashes.join(',') } });
    showWarning(t('photo.recovered'));
  }

  const handleLaunch = useEffectEvent(() => void reopenForm().catch(showError));
  useEffect(() => handleLaunch(), []);

  return null;
}
