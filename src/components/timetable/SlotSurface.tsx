import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAX_TAP_DISTANCE } from '@/components/calendar/TapTarget';
import { Text } from '@/components/common/Text';
import { formatTime, type MinuteOfDay } from '@/domain/time';
import { getSlotStart } from '@/domain/timetable';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { SLOT_HEIGHT, toHeight, toMinuteCount, TRAILING_WIDTH } from './geometry';
import { HourLines } from './HourGrid';

const MAX_TAP_DURATION_MS = 5000;

interface SlotSurfaceProps {
  axisStart: MinuteOfDay;
  onSlotPress: (start: MinuteOfDay) => void;
}

/** One tap target for all the slots; the touch position selects the slot. */
export function SlotSurface({ axisStart, onSlotPress }: SlotSurfaceProps) {
  const [pressedStart, setPressedStart] = useState<MinuteOfDay>();
  const findSlotStart = (y: number) => getSlotStart(axisStart + toMinuteCount(y), axisStart);

  const tapGesture = Gesture.Tap()
    .withTestId('slot-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(({ y }) => setPressedStart(findSlotStart(y)))
    .onEnd(({ y }, isSuccess) => {
      if (isSuccess) onSlotPress(findSlotStart(y));
    })
    .onFinalize(() => setPressedStart(undefined));

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false} className="-ml-1">
        <HourLines axisStart={axisStart} />
        {pressedStart !== undefined && (
          <View
            className="absolute left-1 justify-center rounded-md bg-accentTint px-2"
            style={{
              top: toHeight(pressedStart - axisStart),
              right: TRAILING_WIDTH,
              height: SLOT_HEIGHT,
            }}
          >
            <Text
              variant="caption"
              isBold
              color="accentText"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              + {formatTime(pressedStart)}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
