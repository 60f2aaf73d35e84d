import { TODAY, toMinutes } from '@tests/support/records';
import { buildBlockedEntry, buildReservationEntry } from '@tests/support/scheduleEntries';

import { calculateExpectedTotal, countReservations, isReadyForCheckout } from './schedule';

const ENTRIES = [
  buildReservationEntry({ status: 'booked', amount: 1000 }),
  buildReservationEntry({ status: 'completed', amount: 200 }),
  buildReservationEntry({ status: 'noshow', amount: 30 }),
  buildReservationEntry({ status: 'cancelled', amount: 4 }),
  buildBlockedEntry(),
];

describe('countReservations', () => {
  it('leaves out cancelled reservations and blocked times', () => {
    expect(countReservations(ENTRIES)).toBe(3);
  });
});

describe('calculateExpectedTotal', () => {
  it('sums only booked and completed reservations', () => {
    expect(calculateExpectedTotal(ENTRIES)).toBe(1200);
  });
});

describe('isReadyForCheckout', () => {
  it.each([
    ['09:29', false],
    ['09:30', true],
  ])('at %s, returns %s for a booking at 10:00', (time, isExpected) => {
    expect(isReadyForCheckout(buildReservationEntry(), TODAY, toMinutes(time))).toBe(isExpected);
  });

  it('accepts a booking of an earlier day', () => {
    expect(isReadyForCheckout(buildReservationEntry({ date: '2027-01-13' }), TODAY, 0)).toBe(true);
  });

  it('rejects a booking of a later day', () => {
    expect(isReadyForCheckout(buildReservationEntry({ date: '2027-01-15' }), TODAY, 1439)).toBe(
      false,
    );
  });

  it.each(['completed', 'cancelled', 'noshow'])('rejects a %s reservation', (status) => {
    expect(isReadyForCheckout(buildReservationEntry({ status }), TODAY, 1439)).toBe(false);
  });
});
