import { router } from 'expo-router';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '@/domain/date';
import type { ScheduleEntry } from '@/domain/schedule';
import { toMinuteOfDay, type MinuteOfDay } from '@/domain/time';
import {
  getAxisStart,
  getOpeningMinute,
  getTodayOpeningMinute,
  layOutBlocks,
} from '@/domain/timetable';
import { useToday } from '@/hooks/useClock';
import { routes } from '@/navigation/routes';

import { CurrentTimeLine } from './CurrentTimeLine';
import { DraftBlock } from './DraftBlock';
import { EntryBlock } from './EntryBlock';
import { AXIS_WIDTH, toHeight, TOP_PADDING, TRAILING_WIDTH } from './geometry';
import { HourAxis } from './HourGrid';
import { SlotSurface } from './SlotSurface';
import { useBlockDrag } from './useBlockDrag';
import { useTimetableScroll } from './useTimetableScroll';

export function Timetable({ date, entries }: { date: LocalDate; entries: ScheduleEntry[] }) {
  const { bottom } = useSafeAreaInsets();
  const isToday = date === useToday();
  const axisStart = getAxisStart(entries);
  const openingMinute = isToday
    ? getTodayOpeningMinute(entries, toMinuteOfDay(new Date()))
    : getOpeningMinute(entries);
  const scroll = useTimetableScroll(toHeight(openingMinute - axisStart));
  const { scrollRef, scrollProps } = scroll;
  const { draft, dragHandlers } = useBlockDrag(axisStart, scroll);
  const blocks = layOutBlocks(entries);
  // A released draft stays until the reloaded entry replaces it, so that the block never jumps back.
  const draggedBlock = blocks.find(({ entry }) => entry === draft?.entry);

  const openNewReservation = useCallback(
    (start: MinuteOfDay) => router.navigate(routes.editReservation({ date, start })),
    [date],
  );

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      contentContainerStyle={{ paddingTop: TOP_PADDING, paddingBottom: bottom + TOP_PADDING }}
    >
      <View className="flex-row">
        <HourAxis axisStart={axisStart} onHourPress={openNewReservation} />
        <View className="flex-1">
          <SlotSurface axisStart={axisStart} onSlotPress={openNewReservation} />
        </View>
        {isToday && <CurrentTimeLine axisStart={axisStart} />}
        <View style={styles.blockLayer}>
          {blocks.map((block) => (
            <EntryBlock
              key={block.entry.id}
              block={block}
              axisStart={axisStart}
              isDragged={block === draggedBlock}
              dragHandlers={dragHandlers}
            />
          ))}
          {draft && draggedBlock && (
            <DraftBlock block={draggedBlock} draft={draft} axisStart={axisStart} />
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  blockLayer: {
    position: 'absolute',
    top: 0,
    right: TRAILING_WIDTH,
    bottom: 0,
    left: AXIS_WIDTH,
    pointerEvents: 'box-none',
  },
});
