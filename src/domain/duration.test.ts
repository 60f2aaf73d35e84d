import { roundDuration } from './duration';

describe('roundDuration', () => {
  it.each([
    [1, 1, 'day'],
    [7, 1, 'week'],
    [10, 10, 'day'],
    [40, 6, 'week'],
    [90, 3, 'month'],
    [1100, 3, 'year'],
  ])('expresses %i days as %i %s', (dayCount, count, unit) => {
    expect(roundDuration(dayCount)).toEqual({ count, unit });
  });
});
