import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/photo';

import {
  clampTranslation,
  DOUBLE_TAP_SCALE,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
} from './viewerGeometry';

interface ZoomOptions {
  image: Size;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch and double tap zoom; a drag moves the image only while it is zoomed. */
export function useZoomGesture({ image, viewport, isZoomed, onZoomChange }: ZoomOptions) {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focus = { x: focalX, y: focalY };
      const zoomed = zoomAtPoint(current, current.scale * scaleChange, focus, viewport);
      transform.set(clampTranslation(zoomed, image, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(clampTranslation({ x: x + changeX, y: y + changeY, scale }, image, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((event) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      const zoomed = zoomAtPoint(transform.get(), DOUBLE_TAP_SCALE, event, viewport);
      transform.set(withTiming({ ...clampTranslation(zoomed, image, viewport) }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle };
}
