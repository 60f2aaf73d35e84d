import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { ViewfinderHandle, ViewfinderProps } from '@/adapters/camera';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useSheetStack } from '@/hooks/useSheetStack';

import { CameraControls } from './CameraControls';
import { MediaFrame, MediaMessage } from './MediaFrame';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'unavailable';

interface CameraLayerProps {
  onAccept: (uri: string) => void;
  onClose: () => void;
}

function CameraSession({ onAccept, onClose }: CameraLayerProps) {
  const { t } = useTranslation();
  const { Viewfinder } = useAdapters().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [pictureUri, setPictureUri] = useState<string>();
  useSheetStack();
  useAndroidBackButton(onClose);

  async function takePicture() {
    setStatus('capturing');
    try {
      setPictureUri(await viewfinderRef.current?.takePicture());
      // The viewfinder unmounts for the review, and reports that it is ready after a retake.
      setStatus('starting');
    } catch {
      setStatus('captureFailed');
    }
  }

  function flipCamera() {
    setStatus('starting');
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  const controls = pictureUri ? (
    <View className="flex-row gap-3 px-4">
      <Button
        variant="secondary"
        label={t('photo.camera.retake')}
        onPress={() => setPictureUri(undefined)}
        className="flex-1"
      />
      <Button
        label={t('photo.camera.use')}
        onPress={() => onAccept(pictureUri)}
        className="flex-1"
      />
    </View>
  ) : (
    <CameraControls
      isEnabled={status === 'ready' || status === 'captureFailed'}
      onShutter={() => void takePicture()}
      onFlip={flipCamera}
    />
  );

  return (
    <MediaFrame
      title={t('photo.camera.title')}
      onClose={onClose}
      footer={<View className="min-h-[132px] justify-center">{controls}</View>}
    >
      {pictureUri ? (
        <Image
          source={{ uri: pictureUri }}
          accessibilityLabel={t('photo.camera.preview')}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      ) : status === 'unavailable' ? (
        <MediaMessage
          icon="camera-off-outline"
          title={t('photo.camera.unavailableTitle')}
          message={t('photo.camera.unavailable')}
        />
      ) : (
        // The sensor's ratio, so that the picture has the viewfinder's framing.
        <View className="my-auto aspect-[3/4] max-h-full w-full">
          <Viewfinder
            key={facing}
            ref={viewfinderRef}
            facing={facing}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('unavailable')}
          />
        </View>
      )}
      {status === 'captureFailed' && (
        <View className="absolute inset-x-4 bottom-2">
          <Notice tone="danger" icon="alert-circle-outline" message={t('photo.camera.failed')} />
        </View>
      )}
    </MediaFrame>
  );
}

/** Covers the app for as long as it is mounted and its screen is focused. */
export function CameraLayer(props: CameraLayerProps) {
  const { t } = useTranslation();
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={t('photo.camera.title')} className="flex-1">
        <CameraSession {...props} />
      </View>
    </Portal>
  );
}
