import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getDay } from 'date-fns/getDay';

import { splitIntoBatches } from './collections';
import {
  countDaysBetween,
  getMonthRange,
  parseLocalDate,
  shiftDateByDays,
  shiftMonth,
  toLocalDate,
  toYearMonth,
  type LocalDate,
  type YearMonth,
} from './date';
import { getHolidayName } from './holiday';

export const DAYS_PER_WEEK = 7;

/** A Sunday, from which days, weeks and months are numbered. */
const EPOCH_DATE = '2023-01-01';
const SUNDAY = 0;
const SATURDAY = 6;

export type DayType = 'weekday' | 'saturday' | 'sundayOrHoliday';

function getWeekdayIndex(date: LocalDate): number {
  return getDay(parseLocalDate(date));
}

export function getDayType(date: LocalDate): DayType {
  const weekdayIndex = getWeekdayIndex(date);
  if (weekdayIndex === SUNDAY || getHolidayName(date)) return 'sundayOrHoliday';
  return weekdayIndex === SATURDAY ? 'saturday' : 'weekday';
}

/** Returns Sunday to Saturday of the week that holds `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const startDate = shiftDateByDays(date, -getWeekdayIndex(date));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDateByDays(startDate, index));
}

/** Returns weeks from Sunday to Saturday, with null for the days of adjacent months. */
export function buildMonthGrid(month: YearMonth): (LocalDate | null)[][] {
  const { startDate, endDate } = getMonthRange(month);
  const days = eachDayOfInterval({
    start: parseLocalDate(startDate),
    end: parseLocalDate(endDate),
  });
  const cells = [
    ...Array<null>(getWeekdayIndex(startDate)).fill(null),
    ...days.map(toLocalDate),
    ...Array<null>(SATURDAY - getWeekdayIndex(endDate)).fill(null),
  ];
  return splitIntoBatches(cells, DAYS_PER_WEEK);
}

export function toDayIndex(date: LocalDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

export function fromDayIndex(dayIndex: number): LocalDate {
  return shiftDateByDays(EPOCH_DATE, dayIndex);
}

export function toWeekIndex(date: LocalDate): number {
  return Math.floor(toDayIndex(date) / DAYS_PER_WEEK);
}

export function toMonthIndex(month: YearMonth): number {
  return differenceInCalendarMonths(parseLocalDate(`${month}-01`), parseLocalDate(EPOCH_DATE));
}

export function fromMonthIndex(monthIndex: number): YearMonth {
  return shiftMonth(toYearMonth(EPOCH_DATE), monthIndex);
}

/** Returns the date that is selected when the calendar moves to `month`. */
export function getDefaultDate(month: YearMonth, today: LocalDate): LocalDate {
  return toYearMonth(today) === month ? today : `${month}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(-2));
}
