import { TODAY, toMinutes } from './records';

/** Converts `HH:mm-HH:mm` to a TimeRange. */
export function toRange(text) {
  const [start, end] = text.split('-').map(toMinutes);
  return { start, end };
}

export function buildReservationEntry(values = {}) {
  return {
    kind: 'reservation',
    date: TODAY,
    ...toRange('10:00-11:00'),
    status: 'booked',
    amount: 5000,
    ...values,
  };
}

export function buildBlockedEntry(values = {}) {
  return { kind: 'blockedTime', date: TODAY, ...toRange('12:00-13:00'), title: 'Lunch', ...values };
}
