import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePhotoHashes } from '@/domain/photo';
import { useAction } from '@/hooks/useAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useImportPhotosMutation, usePickLibraryPhotosMutation } from '@/store/api/photoApi';

/** Stores picked, captured or recovered photos and passes their hashes to `onAdd`. */
export function usePhotoImport(selectionLimit: number, onAdd: (hashes: string[]) => void) {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();
  const pathname = usePathname();
  const { recoveredPhotos, ...params } = useLocalSearchParams();
  const [pickLibraryPhotos] = usePickLibraryPhotosMutation();
  const [importPhotos, { isLoading: isImporting }] = useImportPhotosMutation();

  const addRecoveredPhotos = useEffectEvent(() => {
    const hashes = parsePhotoHashes(String(recoveredPhotos ?? ''));
    if (hashes.length > 0) onAdd(hashes);
  });
  useEffect(() => addRecoveredPhotos(), []);

  async function addImages(uris: string[]) {
    if (uris.length === 0) return;
    const { hashes, unreadableCount } = await importPhotos(uris).unwrap();
    if (hashes.length > 0) onAdd(hashes);
    if (unreadableCount > 0) showWarning(t('photo.unreadable', { count: unreadableCount }));
  }

  const pickAction = useAction(async () => {
    const formRoute = { pathname, params };
    await addImages(await pickLibraryPhotos({ selectionLimit, formRoute }).unwrap());
  });
  const captureAction = useAction((uri: string) => addImages([uri]));

  return { pickFromLibrary: pickAction.run, addCapturedImage: captureAction.run, isImporting };
}
