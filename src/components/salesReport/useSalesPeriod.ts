import { getToday, type LocalDate } from '@/domain/date';
import { isDateInPeriod, type PeriodUnit, type SalesPeriod } from '@/domain/salesPeriod';
import { useToday } from '@/hooks/useClock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSalesPeriod } from '@/store/salesSlice';

/** The period on the Sales tab. The current period follows today when midnight passes. */
export function useSalesPeriod() {
  const today = useToday();
  const dispatch = useAppDispatch();
  const { unit, selectedDate } = useAppSelector((state) => state.sales);
  const period: SalesPeriod = { unit, date: selectedDate ?? today };

  function setPeriod(newPeriod: SalesPeriod) {
    const isCurrent = isDateInPeriod(getToday(), newPeriod);
    dispatch(
      updateSalesPeriod({ unit: newPeriod.unit, selectedDate: isCurrent ? null : newPeriod.date }),
    );
  }

  /** Keeps the selected date, so that a return to the Day view shows the same day. */
  function setUnit(newUnit: PeriodUnit) {
    dispatch(updateSalesPeriod({ unit: newUnit }));
  }

  function showDate(date: LocalDate) {
    setPeriod({ unit, date });
  }

  return { period, setPeriod, setUnit, showDate };
}
