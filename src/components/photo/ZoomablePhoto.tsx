import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '@/domain/photo';
import { usePhotoUri } from '@/hooks/usePhotoUri';

import { MediaMessage } from './MediaFrame';
import { useZoomGesture } from './useZoomGesture';

interface ZoomablePhotoProps {
  hash: string;
  label: string;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ hash, label, ...zoomOptions }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const uri = usePhotoUri(hash);
  const [image, setImage] = useState(zoomOptions.viewport);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const { gesture, animatedStyle } = useZoomGesture({ image, ...zoomOptions });

  if (uri === undefined) return null;
  if (uri === null || isUndecodable) {
    return (
      <MediaMessage
        icon="image-off-outline"
        title={t('photo.missing')}
        message={t('photo.missingHint')}
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      {/* Gesture coordinates are relative to this view, so it must not be transformed. */}
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, animatedStyle]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            accessible
            contentFit="contain"
            // Zooming needs every pixel.
            allowDownscaling={false}
            onLoad={({ source }) => setImage({ width: source.width, height: source.height })}
            onError={() => setIsUndecodable(true)}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
