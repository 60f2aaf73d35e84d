import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
// Leaves the screen's edge to the system's back gesture.
const BACK_GESTURE_WIDTH = 16;
const COMMIT_WIDTH_RATIO = 0.25;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const SETTLE_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Drives a SwipePager, whose pages are numbered by consecutive integers. */
export function useSwipePager(pageIndex: number, onPageChange: (pageIndex: number) => void) {
  const { width } = useWindowDimensions();
  /** The page index at the viewport, which is fractional while the pages move. */
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);
  // Adjacent pages mount with the first swipe, so that the screen opens with one page.
  const [hasAdjacentPages, setHasAdjacentPages] = useState(false);

  useLayoutEffect(() => {
    if (targetIndex.get() === pageIndex) return;
    targetIndex.set(pageIndex);
    position.set(pageIndex);
  }, [pageIndex, position, targetIndex]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onStart(() => scheduleOnRN(setHasAdjacentPages, true))
    .onUpdate(({ translationX }) => position.set(targetIndex.get() - translationX / width))
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isSuccess && Math.abs(projectedX) > width * COMMIT_WIDTH_RATIO) {
        targetIndex.set(targetIndex.get() - Math.sign(projectedX));
        scheduleOnRN(onPageChange, targetIndex.get());
      }
      position.set(withTiming(targetIndex.get(), SETTLE_TIMING));
    });

  return { position, hasAdjacentPages, gesture };
}
