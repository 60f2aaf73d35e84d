import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A wall-clock date as `YYYY-MM-DD`. Values compare chronologically as strings. */
export type LocalDate = string;

/** A month as `YYYY-MM`. */
export type YearMonth = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Accepts the years 1000–2999, so that date arithmetic on the value keeps a four-digit year. */
export function isLocalDate(text: string): boolean {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function shiftDateByDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Clamps the day to the last day of a shorter month. */
export function shiftDateByMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function toYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  return toYearMonth(shiftDateByMonths(`${month}-01`, monthCount));
}

export function getMonthRange(month: YearMonth): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: toLocalDate(endOfMonth(parseLocalDate(startDate))) };
}
