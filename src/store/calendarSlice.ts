import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/date';

interface CalendarState {
  /** Null selects today, also after midnight passes. */
  selectedDate: LocalDate | null;
}

const initialState: CalendarState = { selectedDate: null };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    setSelectedDate(state, action: PayloadAction<LocalDate | null>) {
      state.selectedDate = action.payload;
    },
  },
});

export const { setSelectedDate } = calendarSlice.actions;
