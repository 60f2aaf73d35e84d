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

/** A walk-in has only the time of payment, which is when the visit ended. */
export function estimateVisitStart(saleTime: MinuteOfDay, durationMinutes: number): MinuteOfDay {
  const stepCount = Math.floor((saleTime - durationMinutes) / START_STEP_MINUTES);
  return Math.max(stepCount, 0) * START_STEP_MINUTES;
}
