import { calculateDuration, reservationFormSchema } from './reservationForm';

describe('calculateDuration', () => {
  it('sums the durations and skips items without one', () => {
    expect(
      calculateDuration([{ durationMin: 45 }, { durationMin: null }, { durationMin: 30 }]),
    ).toBe(75);
  });

  it('returns one hour when no item has a duration', () => {
    expect(calculateDuration([{ durationMin: null }])).toBe(60);
  });
});

describe('reservationFormSchema', () => {
  function isValidRange(start, end) {
    return reservationFormSchema.safeParse({
      customer: { type: 'existing', id: 'customer' },
      slot: { date: '2027-01-14', start, end, repeat: 'unchanged' },
      items: [],
      status: 'booked',
      reminderMinutes: null,
      memo: '',
    }).success;
  }

  it('accepts 23:00–24:00', () => {
    expect(isValidRange(1380, 1440)).toBe(true);
  });

  it('rejects an end that equals the start', () => {
    expect(isValidRange(600, 600)).toBe(false);
  });
});
