import type { Customer } from './customer';
import { countDaysBetween, type LocalDate } from './date';

interface VisitPattern {
  lastVisitDate: LocalDate;
  medianVisitIntervalDays: number;
  /** The days since the usual interval ended; at least 1. */
  overdueDays: number;
}

export type OverdueCustomer = Omit<Customer, 'lastVisitDate'> & VisitPattern;

/** Returns the pattern of a customer who is past their usual interval, and null for any other. */
export function getOverdueVisitPattern(
  lastVisitDate: LocalDate,
  medianVisitIntervalDays: number | null,
  today: LocalDate,
): VisitPattern | null {
  if (medianVisitIntervalDays === null) return null;
  const overdueDays = countDaysBetween(lastVisitDate, today) - medianVisitIntervalDays;
  return overdueDays > 0 ? { lastVisitDate, medianVisitIntervalDays, overdueDays } : null;
}
