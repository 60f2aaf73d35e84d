import { shiftDateByDays, toLocalDate, type LocalDate } from './date';
import { toInstant, type MinuteOfDay } from './time';

const DEFAULT_INTERVAL_DAYS = 28;
const START_STEP_MINUTES = 15;

/** A date that has passed becomes the first day on which `start` is still ahead. */
export function getNextVisitDate(
  { date, start }: { date: LocalDate; start: MinuteOfDay },
  intervalDays: number | null,
  now: Date,
): LocalDate {
  const dueDate = shiftDateByDays(date, Math.round(intervalDays ?? DEFAULT_INTERVAL_DAYS));
  if (toInstant(dueDate, start) >= now) return dueDate;
  const today = toLocalDate(now);
  return toInstant(today, start) >= now ? today : shiftDateByDays(today, 1);
}

/** Returns `date`, or the first later date that is not in `daysOff`. */
export function skipDaysOff(date: LocalDate, daysOff: LocalDate[]): LocalDate {
  return daysOff.includes(date) ? skipDaysOff(shiftDateByDays(date, 1), daysOff) : date;
}

/** A walk-in has only the time of payment, which is when the visit ended. */
export function estimateVisitStart(saleTime: MinuteOfDay, durationMinutes: number): MinuteOfDay {
  const stepCount = Math.floor((saleTime - durationMinutes) / START_STEP_MINUTES);
  return Math.max(stepCount, 0) * START_STEP_MINUTES;
}
