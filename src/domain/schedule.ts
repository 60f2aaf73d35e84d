import type { LocalDate } from './date';
import { isOccupyingStatus, type BlockedTime, type Reservation } from './reservation';
import { MINUTES_PER_DAY, type MinuteOfDay, type TimeRange } from './time';

/** A customer who arrives early can pay before the reservation starts. */
const CHECKOUT_LEAD_MINUTES = 30;

export interface ScheduledReservation extends Pick<
  Reservation,
  'id' | 'customerId' | 'date' | 'start' | 'end' | 'status'
> {
  kind: 'reservation';
  /** Null for a deleted customer. */
  customerName: string | null;
  productNames: string[];
  /** The sale's total, or the sum of the products' current prices while there is no sale. */
  amount: number;
  isFirstVisit: boolean;
}

export interface ScheduledBlockedTime extends BlockedTime {
  kind: 'blockedTime';
}

export type ScheduleEntry = ScheduledReservation | ScheduledBlockedTime;

/** What a cell of the month grid shows. */
export interface DaySummary {
  /** Leaves out cancelled reservations. */
  reservationCount: number;
  hasBlockedTime: boolean;
  /** The title of a blocked time that covers the whole day. */
  allDayTitle: string | null;
}

export type MonthSummary = Partial<Record<LocalDate, DaySummary>>;

export function isAllDay({ start, end }: TimeRange): boolean {
  return start === 0 && end === MINUTES_PER_DAY;
}

function selectReservations(entries: ScheduleEntry[]): ScheduledReservation[] {
  return entries.filter((entry) => entry.kind === 'reservation');
}

/** Leaves out cancelled reservations and blocked times. */
export function countReservations(entries: ScheduleEntry[]): number {
  return selectReservations(entries).filter(({ status }) => status !== 'cancelled').length;
}

/** Returns the sum of the completed reservations' sales and the booked reservations' prices. */
export function calculateExpectedTotal(entries: ScheduleEntry[]): number {
  return selectReservations(entries)
    .filter(({ status }) => isOccupyingStatus(status))
    .reduce((sum, { amount }) => sum + amount, 0);
}

export function isReadyForCheckout(
  { status, date, start }: ScheduledReservation,
  today: LocalDate,
  currentMinute: MinuteOfDay,
): boolean {
  if (status !== 'booked') return false;
  return date === today ? start - CHECKOUT_LEAD_MINUTES <= currentMinute : date < today;
}
