import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getIndexAfterSwipe } from './viewerGeometry';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  hashes: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Photos side by side. A swipe changes the page unless the visible photo is zoomed. */
export function PhotoPager({ hashes, index, onIndexChange }: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  // A fractional page index, which stays valid when the window's width changes.
  const position = useSharedValue(index);
  const pageCount = hashes.length;

  if (zoomedIndex !== undefined && zoomedIndex !== index) setZoomedIndex(undefined);
  useEffect(() => position.set(withTiming(index)), [position, index]);

  const swipe = Gesture.Pan()
    .withTestId('photo-swipe')
    .enabled(zoomedIndex === undefined)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .onChange(({ changeX }) => position.set(position.get() - changeX / width))
    .onEnd((event, isCompleted) => {
      const nextIndex = isCompleted ? getIndexAfterSwipe(event, index, pageCount, width) : index;
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        className="flex-1"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View
          style={[{ flex: 1, flexDirection: 'row', width: width * pageCount }, rowStyle]}
        >
          {hashes.map((hash, pageIndex) => (
            // Fabric would flatten this view whenever aria-hidden is false, which re-parents the image.
            <View
              key={hash}
              collapsable={false}
              aria-hidden={pageIndex !== index}
              style={{ width }}
            >
              <ZoomablePhoto
                hash={hash}
                label={t('photo.position', { number: pageIndex + 1, total: pageCount })}
                viewport={{ width, height }}
                isZoomed={pageIndex === zoomedIndex}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : undefined)}
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
