import { useCallback } from 'react';

import { getToday, type LocalDate } from '@/domain/date';
import { useToday } from '@/hooks/useClock';
import { setSelectedDate } from '@/store/calendarSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function useSelectedDate(): LocalDate {
  const today = useToday();
  return useAppSelector((state) => state.calendar.selectedDate) ?? today;
}

/** Returns a function that selects a date. A selection of today advances at midnight. */
export function useSelectDate() {
  const dispatch = useAppDispatch();
  return useCallback(
    (date: LocalDate) => void dispatch(setSelectedDate(date === getToday() ? null : date)),
    [dispatch],
  );
}
