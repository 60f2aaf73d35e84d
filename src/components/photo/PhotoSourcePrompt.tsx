import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useDialog } from '@/hooks/useDialog';

import { CameraLayer } from './CameraLayer';
import { ImportProgress } from './ImportProgress';
import { usePhotoImport } from './usePhotoImport';

interface PhotoSourcePromptProps {
  title: string;
  isOpen: boolean;
  selectionLimit: number;
  onAdd: (hashes: string[]) => void;
  onClose: () => void;
  /** Further rows of the sheet. */
  children?: ReactNode;
}

/** Offers the camera and the library. It stays mounted, because an import outlasts its sheet. */
export function PhotoSourcePrompt({
  title,
  isOpen,
  selectionLimit,
  onAdd,
  onClose,
  children,
}: PhotoSourcePromptProps) {
  const { t } = useTranslation();
  const { camera } = useAdapters();
  const { requestConfirmation } = useDialog();
  const { pickFromLibrary, addCapturedImage, isImporting } = usePhotoImport(selectionLimit, onAdd);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const cameraAction = useAction(async () => {
    onClose();
    if (await camera.requestPermission()) return setIsCameraOpen(true);
    const shouldOpenSettings = await requestConfirmation({
      title: t('photo.cameraDenied.title'),
      message: t('photo.cameraDenied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await Linking.openSettings();
  });

  function openLibrary() {
    onClose();
    pickFromLibrary();
  }

  function acceptPicture(uri: string) {
    setIsCameraOpen(false);
    addCapturedImage(uri);
  }

  return (
    <>
      {isOpen && (
        <Sheet title={title} onClose={onClose}>
          <ListRow
            title={t('photo.take')}
            leading={<IconTile icon="camera-outline" tone="accent" />}
            onPress={cameraAction.run}
          />
          <ListRow
            title={t('photo.choose')}
            leading={<IconTile icon="image-multiple-outline" tone="info" />}
            onPress={openLibrary}
          />
          {children}
        </Sheet>
      )}
      {isCameraOpen && (
        <CameraLayer onAccept={acceptPicture} onClose={() => setIsCameraOpen(false)} />
      )}
      {isImporting && <ImportProgress />}
    </>
  );
}
