import { parseLocalDate, type LocalDate } from './date';

/** Minutes since midnight on the wall clock, from 0 to 1440. */
export type MinuteOfDay = number;

/** A half-open interval within one day. */
export interface TimeRange {
  start: MinuteOfDay;
  end: MinuteOfDay;
}

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function toMinuteOfDay(instant: Date): MinuteOfDay {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

/** Returns the instant at which the device's wall clock shows `date` and `minute`. */
export function toInstant(date: LocalDate, minute: MinuteOfDay): Date {
  const instant = parseLocalDate(date);
  instant.setHours(0, minute);
  return instant;
}

/** Returns `HH:mm`; minute 1440 is `24:00`. */
export function formatTime(minute: MinuteOfDay): string {
  return [Math.floor(minute / MINUTES_PER_HOUR), minute % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** Adjacent ranges, where one ends as the other starts, do not overlap. */
export function areTimeRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}
