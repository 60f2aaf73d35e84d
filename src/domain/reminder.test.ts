import { getReminderInstant } from './reminder';

describe('getReminderInstant', () => {
  it.each([
    [0, new Date(2027, 2, 1, 0, 30)],
    [60, new Date(2027, 1, 28, 23, 30)],
    [1440, new Date(2027, 1, 28, 0, 30)],
    [2880, new Date(2027, 1, 27, 0, 30)],
  ])('subtracts %i minutes across the start of a month', (offset, expectedInstant) => {
    expect(getReminderInstant('2027-03-01', 30, offset)).toEqual(expectedInstant);
  });

  it('keeps the time of day across the start of daylight saving', () => {
    expect(getReminderInstant('2027-09-06', 600, 2880)).toEqual(new Date(2027, 8, 4, 10, 0));
  });
});
