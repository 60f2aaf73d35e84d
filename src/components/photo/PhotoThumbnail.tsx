import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface PhotoThumbnailProps {
  hash: string;
  index: number;
  photoCount: number;
  onPress: () => void;
}

/** A square as wide as its parent, with a placeholder when the file is missing. */
export function PhotoThumbnail({ hash, index, photoCount, onPress }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const uri = usePhotoUri(hash);
  const label = t('photo.position', { number: index + 1, total: photoCount });
  return (
    <Pressable
      role="button"
      aria-label={
        uri === null ? t('common.labelWithValue', { label, value: t('photo.missing') }) : label
      }
      onPress={() => onPress()}
      className="aspect-square w-full items-center justify-center overflow-hidden rounded-[10px] bg-inset active:opacity-70"
    >
      {uri === null && <Icon name="image-off-outline" color="muted" />}
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={hash}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}
