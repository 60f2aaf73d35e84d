import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MAX_TAP_DISTANCE } from '@/components/calendar/TapTarget';
import { Text } from '@/components/common/Text';
import { formatTime, type MinuteOfDay } from '@/domain/time';
import { getSlotStart } from '@/domain/timetable';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/typography';

import { SLOT_HEIGHT, toHeight, toMinuteCount, TRAILING_WIDTH } from './geometry';
import { HourLines } from './HourGrid';

const MAX_TAP_DURATION_MS = 5000;
// The delay keeps the highlight from flashing at the start of every scroll.
const HIGHLIGHT_ENTERING = FadeIn.delay(70).duration(60);

function SlotHighlight({ start, axisStart }: { start: MinuteOfDay; axisStart: MinuteOfDay }) {
  return (
    <Animated.View
      entering={HIGHLIGHT_ENTERING}
      style={{
        position: 'absolute',
        top: toHeight(start - axisStart),
        left: 0,
        right: TRAILING_WIDTH,
        pointerEvents: 'none',
      }}
    >
      <View
        className="ml-1 justify-center rounded-md bg-accentTint px-2"
        style={{ height: SLOT_HEIGHT }}
      >
        <Text
          variant="caption"
          isBold
          color="accentText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          + {formatTime(start)}
        </Text>
      </View>
    </Animated.View>
  );
}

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
        {pressedStart !== undefined && <SlotHighlight start={pressedStart} axisStart={axisStart} />}
      </View>
    </GestureDetector>
  );
}
