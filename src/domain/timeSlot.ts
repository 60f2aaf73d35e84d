import { z } from 'zod';

import { toLocalDate, type LocalDate } from './date';
import { getRepeatError, type RepeatChange } from './repeat';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type MinuteOfDay, type TimeRange } from './time';
import { encodeValidationMessage } from './validation';

export interface TimeSlot extends TimeRange {
  date: LocalDate;
}

/** The part that the reservation and blocked-time forms have in common. */
export interface RepeatingSlot extends TimeSlot {
  repeat: RepeatChange;
}

export type SlotKind = 'reservation' | 'blockedTime';

/** A reservation or blocked time that occupies part of another one's time. */
export interface Overlap extends TimeSlot {
  id: string;
  /** The customer's name or the blocked time's title. Empty for a deleted customer. */
  title: string;
}

export const DEFAULT_START = 10 * MINUTES_PER_HOUR;
export const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;
export const ALL_DAY_RANGE: TimeRange = { start: 0, end: MINUTES_PER_DAY };

/** The range ends at 24:00 at the latest. */
export function createTimeRange(start: MinuteOfDay, durationMinutes: number): TimeRange {
  return { start, end: Math.min(start + durationMinutes, MINUTES_PER_DAY) };
}

/** Returns 10:00, or the next full hour when `date` is today. */
function getDefaultStart(date: LocalDate, now: Date): MinuteOfDay {
  if (date !== toLocalDate(now)) return DEFAULT_START;
  return Math.min((now.getHours() + 1) * MINUTES_PER_HOUR, MINUTES_PER_DAY - MINUTES_PER_HOUR);
}

/** Returns a validation message unless `end` is after `start`. */
export function getTimeRangeError({ start, end }: TimeRange): string | undefined {
  return end > start ? undefined : encodeValidationMessage('reservation.errors.endBeforeStart');
}

export const repeatingSlotSchema = z.custom<RepeatingSlot>().superRefine((slot, context) => {
  const message = getTimeRangeError(slot) ?? getRepeatError(slot.date, slot.repeat);
  if (message) context.addIssue({ code: 'custom', message });
});

/** Copies only the slot's properties from `record`. */
export function toRepeatingSlot({ date, start, end }: TimeSlot): RepeatingSlot {
  return { date, start, end, repeat: 'unchanged' };
}

/** Fills in what the calendar did not specify for a new reservation or blocked time. */
export function createNewSlot(
  { date, start }: { date?: LocalDate; start?: MinuteOfDay },
  durationMinutes: number,
  now: Date,
): RepeatingSlot {
  const slotDate = date ?? toLocalDate(now);
  const range = createTimeRange(start ?? getDefaultStart(slotDate, now), durationMinutes);
  return toRepeatingSlot({ date: slotDate, ...range });
}
