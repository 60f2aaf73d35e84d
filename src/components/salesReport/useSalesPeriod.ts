import { useState } from 'react';

import type { LocalDate } from '@/domain/date';
import type { PeriodUnit, SalesPeriod } from '@/domain/salesPeriod';
import { useToday } from '@/hooks/useClock';

/** The period on display. It starts on today, and follows today when midnight passes. */
export function useSalesPeriod() {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  function setPeriod(period: SalesPeriod) {
    setUnit(period.unit);
    setSelectedDate(period.date === today ? null : period.date);
  }

  return { period: { unit, date: selectedDate ?? today }, setPeriod };
}
