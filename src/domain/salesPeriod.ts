import {
  getMonthRange,
  shiftDateByDays,
  shiftDateByMonths,
  toYearMonth,
  type DateRange,
  type LocalDate,
} from './date';
import { MINUTES_PER_HOUR, type MinuteOfDay } from './time';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const HOURS_PER_DAY = 24;
const MONTHS_PER_YEAR = 12;

/** The day, month or year that contains `date`. */
export interface SalesPeriod {
  unit: PeriodUnit;
  date: LocalDate;
}

/** A range of dates that excludes, on each date, the sales at or after `endTime`. */
export interface SalesSpan extends DateRange {
  endTime?: MinuteOfDay;
}

export function getPeriodRange({ unit, date }: SalesPeriod): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  if (unit === 'month') return getMonthRange(toYearMonth(date));
  const year = date.slice(0, 4);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isDateInPeriod(date: LocalDate, period: SalesPeriod): boolean {
  const { startDate, endDate } = getPeriodRange(period);
  return startDate <= date && date <= endDate;
}

export function shiftPeriod({ unit, date }: SalesPeriod, periodCount: number): SalesPeriod {
  if (unit === 'day') return { unit, date: shiftDateByDays(date, periodCount) };
  const monthCount = unit === 'month' ? periodCount : periodCount * MONTHS_PER_YEAR;
  return { unit, date: shiftDateByMonths(date, monthCount) };
}

/** Returns January 1 of each year from that of `today` back to that of `firstDate`. */
export function listYearsSince(firstDate: LocalDate, today: LocalDate): LocalDate[] {
  const currentYear = Number(today.slice(0, 4));
  const yearCount = Math.max(currentYear - Number(firstDate.slice(0, 4)), 0) + 1;
  return Array.from({ length: yearCount }, (_, index) => `${currentYear - index}-01-01`);
}

/** A graph has one bar for each hour of a day, day of a month or month of a year. */
export function countBars(period: SalesPeriod): number {
  if (period.unit === 'day') return HOURS_PER_DAY;
  if (period.unit === 'year') return MONTHS_PER_YEAR;
  return Number(getPeriodRange(period).endDate.slice(8));
}

/** Returns the day or month that a bar stands for, or null for an hour. */
export function getBarPeriod(period: SalesPeriod, barIndex: number): SalesPeriod | null {
  if (period.unit === 'day') return null;
  const unit = period.unit === 'year' ? 'month' : 'day';
  return shiftPeriod({ unit, date: getPeriodRange(period).startDate }, barIndex);
}

export interface ComparedSpans {
  current: SalesSpan;
  previous: SalesSpan;
  /** True while the period is in progress, so that both spans end early. */
  isPartial: boolean;
}

/**
 * Returns the spans whose totals are compared, or null for a future period. A period in progress is
 * compared up to `today`, and a day in progress up to the end of `currentHour`.
 */
export function getComparedSpans(
  period: SalesPeriod,
  today: LocalDate,
  currentHour: number,
): ComparedSpans | null {
  const current = getPeriodRange(period);
  if (current.startDate > today) return null;

  const previous = getPeriodRange(shiftPeriod(period, -1));
  const isPartial = period.unit === 'day' ? current.endDate === today : current.endDate > today;
  if (!isPartial) return { current, previous, isPartial };

  const endTime = period.unit === 'day' ? (currentHour + 1) * MINUTES_PER_HOUR : undefined;
  const previousEndDate = shiftPeriod({ unit: period.unit, date: today }, -1).date;
  return {
    current: { ...current, endDate: today, endTime },
    previous: { ...previous, endDate: previousEndDate, endTime },
    isPartial,
  };
}
