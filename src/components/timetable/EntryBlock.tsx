import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { openEntry } from '@/components/calendar/openEntry';
import { TapTarget } from '@/components/calendar/TapTarget';
import { useScheduleText } from '@/components/calendar/useScheduleText';
import type { ScheduleEntry } from '@/domain/schedule';
import type { MinuteOfDay } from '@/domain/time';
import { isDraggable, type TimetableBlock } from '@/domain/timetable';

import { BlockCard } from './BlockCard';
import { getColumnFrame, getDragMode, getFrame } from './geometry';
import type { BlockDragHandlers } from './useBlockDrag';

const DRAG_DELAY_MS = 350;

interface EntryBlockProps {
  block: TimetableBlock<ScheduleEntry>;
  axisStart: MinuteOfDay;
  isDragged: boolean;
  dragHandlers: BlockDragHandlers;
}

export function EntryBlock({ block, axisStart, isDragged, dragHandlers }: EntryBlockProps) {
  const { describeEntry } = useScheduleText();
  const { entry, columnCount } = block;
  const { top, height } = getFrame(block, axisStart);

  const dragGesture = Gesture.Pan()
    .withTestId(`block-drag-${entry.id}`)
    .enabled(isDraggable(entry))
    .activateAfterLongPress(DRAG_DELAY_MS)
    .runOnJS(true)
    .onStart(({ y }) => dragHandlers.startDrag(entry, getDragMode(y, height), top + y))
    .onUpdate(({ translationY }) => dragHandlers.moveDrag(translationY))
    .onEnd((_event, isSuccess) => dragHandlers.endDrag(isSuccess));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID="timetable-block"
        collapsable={false}
        className="absolute pb-0.5 pr-[3px] pt-px"
        style={{ top, height, ...getColumnFrame(block) }}
      >
        {isDragged && (
          <View className="absolute inset-0 mr-[3px] rounded-[10px] border border-dashed border-muted" />
        )}
        <TapTarget
          role="button"
          aria-label={describeEntry(entry)}
          onPress={() => openEntry(entry)}
          className="flex-1 active:opacity-70"
          style={isDragged ? { opacity: 0 } : undefined}
        >
          <BlockCard entry={entry} height={height} isFullWidth={columnCount === 1} />
        </TapTarget>
      </View>
    </GestureDetector>
  );
}
