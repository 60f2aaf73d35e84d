import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { parsePhotoHashes } from '@/domain/photo';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { goBack } from '@/navigation/goBack';

import { MediaFrame } from './MediaFrame';
import { PhotoPager } from './PhotoPager';
import { PhotoThumbnail } from './PhotoThumbnail';

// The back swipe of iOS would take the swipe to the previous photo.
const SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function PhotoViewerScreen() {
  const { t } = useTranslation();
  const params = useRouteParams({ hashes: textParam, index: textParam });
  const hashes = parsePhotoHashes(params.hashes ?? '');
  const initialIndex = Number(params.index);
  const [index, setIndex] = useState(hashes[initialIndex] ? initialIndex : 0);

  if (hashes.length === 0) return <NotFoundScreen />;

  const thumbnails = hashes.length > 1 && (
    <View className="flex-row justify-center py-3">
      {hashes.map((hash, photoIndex) => (
        <View
          key={hash}
          className={`w-[52px] rounded-[14px] border-2 p-0.5 ${photoIndex === index ? 'border-accent' : 'border-media'}`}
        >
          <PhotoThumbnail
            hash={hash}
            index={photoIndex}
            photoCount={hashes.length}
            onPress={() => setIndex(photoIndex)}
          />
        </View>
      ))}
    </View>
  );

  return (
    <MediaFrame
      title={t('photo.counter', { number: index + 1, total: hashes.length })}
      onClose={goBack}
      footer={thumbnails}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PhotoPager hashes={hashes} index={index} onIndexChange={setIndex} />
    </MediaFrame>
  );
}
