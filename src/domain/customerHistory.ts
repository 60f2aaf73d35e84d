import type { LocalDate } from './date';
import type { ReservationStatus } from './reservation';
import type { MinuteOfDay } from './time';

/** A reservation, with its sale when it has one, or a sale without a reservation. */
export type HistoryEntry = {
  id: string;
  date: LocalDate;
  start: MinuteOfDay;
  /** The sale's lines, or the reservation's products when it has no sale. */
  itemNames: string[];
  total: number | null;
} & (
  | { kind: 'reservation'; end: MinuteOfDay; status: ReservationStatus }
  | { kind: 'sale'; end: null; status: null }
);

export interface CustomerOverview {
  chartCount: number;
  historyCount: number;
  nextReservation: { id: string; date: LocalDate; start: MinuteOfDay } | null;
}

/** What deleting a customer erases besides the profile. */
export interface DeletionCounts {
  chartCount: number;
  photoCount: number;
  upcomingReservationCount: number;
}
