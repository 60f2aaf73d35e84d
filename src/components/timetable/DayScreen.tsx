import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { SwipePager } from '@/components/calendar/SwipePager';
import { useSelectDate } from '@/components/calendar/useSelectedDate';
import { Screen } from '@/components/layout/Screen';
import { fromDayIndex, toDayIndex } from '@/domain/calendar';
import type { LocalDate } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { dateParam, useRouteParams } from '@/hooks/useRouteParams';

import { DayHeader } from './DayHeader';
import { DayPage } from './DayPage';

// On iOS, a back swipe from anywhere on the screen would take the swipe to the previous day.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function showDate(date: LocalDate) {
  router.setParams({ date });
}

export function DayScreen() {
  const today = useToday();
  const { date = today } = useRouteParams({ date: dateParam });
  const selectDate = useSelectDate();

  useEffect(() => selectDate(date), [date, selectDate]);

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <DayHeader date={date} onDateChange={showDate} />
      <SwipePager
        testID="day-swipe"
        pageIndex={toDayIndex(date)}
        onPageChange={(dayIndex) => showDate(fromDayIndex(dayIndex))}
        renderPage={(dayIndex) => <DayPage date={fromDayIndex(dayIndex)} />}
        className="flex-1"
      />
    </Screen>
  );
}
