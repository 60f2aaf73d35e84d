import type { LocalDate } from './date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type MinuteOfDay, type TimeRange } from './time';

export interface TimeSlot extends TimeRange {
  date: LocalDate;
}

export type SlotKind = 'reservation' | 'blockedTime';

/** A reservation or blocked time that occupies part of another one's time. */
export interface Overlap extends TimeSlot {
  id: string;
  /** The customer's name or the blocked time's title. Empty for a deleted customer. */
  title: string;
}

export const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;
export const ALL_DAY_RANGE: TimeRange = { start: 0, end: MINUTES_PER_DAY };

/** The range ends at 24:00 at the latest. */
export function createTimeRange(start: MinuteOfDay, durationMinutes: number): TimeRange {
  return { start, end: Math.min(start + durationMinutes, MINUTES_PER_DAY) };
}
