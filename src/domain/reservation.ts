import type { LocalDate } from './date';
import type { TimeRange } from './time';

export const RESERVATION_STATUSES = ['booked', 'completed', 'cancelled', 'noshow'] as const;
export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];

export const REMINDER_OFFSETS = [0, 60, 1440, 2880] as const;
/** Minutes before the reservation's start. */
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export interface Reservation extends TimeRange {
  id: string;
  customerId: string;
  date: LocalDate;
  itemIds: string[];
  memo: string | null;
  status: ReservationStatus;
  reminderMinutes: ReminderOffset | null;
  seriesId: string | null;
  saleId: string | null;
}

/** Time without a customer, such as lunch or a day off. */
export interface BlockedTime extends TimeRange {
  id: string;
  title: string;
  date: LocalDate;
  seriesId: string | null;
}

/** Cancelled and no-show reservations leave their time free. */
export function isOccupyingStatus(status: ReservationStatus): boolean {
  return status === 'booked' || status === 'completed';
}
