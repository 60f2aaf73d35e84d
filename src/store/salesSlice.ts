import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/date';
import type { PeriodUnit } from '@/domain/salesPeriod';

interface SalesState {
  unit: PeriodUnit;
  /** Null selects today, also after midnight passes. */
  selectedDate: LocalDate | null;
}

const initialState: SalesState = { unit: 'day', selectedDate: null };

export const salesSlice = createSlice({
  name: 'sales',
  initialState,
  reducers: {
    updateSalesPeriod: (state, action: PayloadAction<Partial<SalesState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSalesPeriod } = salesSlice.actions;
