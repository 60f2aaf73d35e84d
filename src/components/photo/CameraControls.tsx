import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';

interface CameraControlsProps {
  isEnabled: boolean;
  onShutter: () => void;
  onFlip: () => void;
}

export function CameraControls({ isEnabled, onShutter, onFlip }: CameraControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between px-6">
      <View className="size-11" />
      <Pressable
        role="button"
        aria-label={t('photo.camera.shutter')}
        disabled={!isEnabled}
        onPress={() => onShutter()}
        className={`size-[76px] rounded-full border-4 border-onMedia p-1 active:opacity-60 ${isEnabled ? '' : 'opacity-40'}`}
      >
        <View className="flex-1 rounded-full bg-onMedia" />
      </Pressable>
      <IconButton
        icon="camera-flip-outline"
        color="onMedia"
        label={t('photo.camera.flip')}
        onPress={onFlip}
      />
    </View>
  );
}
