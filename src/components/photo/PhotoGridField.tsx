import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { openPhotoViewer } from './openPhotoViewer';
import { PhotoSourcePrompt } from './PhotoSourcePrompt';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useDraftPhotos } from './useDraftPhotos';

interface PhotoGridFieldProps {
  value: string[];
  maxCount: number;
  onChange: (hashes: string[]) => void;
}

export function PhotoGridField({ value, maxCount, onChange }: PhotoGridFieldProps) {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  useDraftPhotos(value);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {value.map((hash, index) => (
        <View key={hash} className="w-1/3 p-1">
          <PhotoThumbnail
            hash={hash}
            index={index}
            photoCount={value.length}
            onPress={() => openPhotoViewer(value, index)}
          />
          <Pressable
            role="button"
            aria-label={t('photo.removeNumber', { number: index + 1 })}
            onPress={() => onChange(value.filter((otherHash) => otherHash !== hash))}
            className="absolute right-0 top-0 size-11 items-center justify-center active:opacity-60"
          >
            <View className="size-6 items-center justify-center rounded-full bg-inverse">
              <Icon name="close" size={16} color="onInverse" />
            </View>
          </Pressable>
        </View>
      ))}
      {value.length < maxCount && (
        <View className="w-1/3 p-1">
          <Pressable
            role="button"
            onPress={() => setIsPromptOpen(true)}
            className="aspect-square w-full items-center justify-center gap-1 rounded-[10px] border border-dashed border-accentText bg-accentTint active:opacity-60"
          >
            <Icon name="camera-plus-outline" size={26} color="accentText" />
            <Text
              variant="caption"
              isBold
              color="accentText"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              className="text-center"
            >
              {t('photo.add')}
            </Text>
          </Pressable>
        </View>
      )}
      <PhotoSourcePrompt
        title={t('photo.add')}
        isOpen={isPromptOpen}
        selectionLimit={maxCount - value.length}
        onAdd={(hashes) => onChange([...new Set([...value, ...hashes])].slice(0, maxCount))}
        onClose={() => setIsPromptOpen(false)}
      />
    </View>
  );
}
