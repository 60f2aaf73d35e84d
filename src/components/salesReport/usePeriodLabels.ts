import { useTranslation } from 'react-i18next';

import { getBarPeriod, type ComparedSpans, type SalesPeriod } from '@/domain/salesPeriod';
import { formatTime, formatTimeRange, MINUTES_PER_HOUR } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';

export function usePeriodLabels() {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormatDate();

  function formatPeriod({ unit, date }: SalesPeriod): string {
    if (unit === 'day') return formatWeekdayDate(date);
    return formatDate(date, unit === 'month' ? 'yearMonth' : 'year');
  }

  function formatBarPeriod(period: SalesPeriod, barIndex: number): string {
    const barPeriod = getBarPeriod(period, barIndex);
    if (barPeriod) {
      return formatDate(barPeriod.date, barPeriod.unit === 'day' ? 'weekdayMonthDay' : 'month');
    }
    const start = barIndex * MINUTES_PER_HOUR;
    return formatTimeRange({ start, end: start + MINUTES_PER_HOUR });
  }

  /** Returns null for the bars that have no room for a label. */
  function formatAxisLabel(period: SalesPeriod, barIndex: number): string | null {
    if (period.unit === 'day') {
      return barIndex % 6 === 0 ? formatTime(barIndex * MINUTES_PER_HOUR) : null;
    }
    if (period.unit === 'month') return barIndex % 5 === 0 ? String(barIndex + 1) : null;
    return barIndex % 2 === 0 ? formatBarPeriod(period, barIndex) : null;
  }

  function formatPreviousSpan({ unit }: SalesPeriod, { previous, isPartial }: ComparedSpans) {
    const startDate = formatDate(previous.startDate, 'monthDay');
    if (unit === 'day') {
      return previous.endTime === undefined
        ? startDate
        : t('sale.summary.spanUntil', { date: startDate, time: formatTime(previous.endTime) });
    }
    if (unit === 'month') {
      if (!isPartial) return formatDate(previous.startDate, 'month');
      const endDay = Number(previous.endDate.slice(8));
      return endDay === 1 ? startDate : t('sale.summary.spanOfDays', { startDate, endDay });
    }
    const year = formatDate(previous.startDate, 'year');
    const endDate = formatDate(previous.endDate, 'monthDay');
    return isPartial ? t('sale.summary.spanOfYear', { year, endDate }) : year;
  }

  return { formatPeriod, formatBarPeriod, formatAxisLabel, formatPreviousSpan };
}
