import {
  countDaysBetween,
  getMonthRange,
  isLocalDate,
  shiftDateByDays,
  shiftMonth,
  toLocalDate,
} from './date';

describe('toLocalDate', () => {
  it.each([0, 8, 23])('keeps the wall-clock date at hour %i', (hour) => {
    expect(toLocalDate(new Date(2027, 2, 1, hour, 30))).toBe('2027-03-01');
  });
});

describe('shiftDateByDays', () => {
  it('visits each day of a year exactly once', () => {
    const dates = Array.from({ length: 365 }, (_, index) => shiftDateByDays('2027-01-01', index));

    expect(new Set(dates).size).toBe(365);
    expect(dates.at(-1)).toBe('2027-12-31');
  });
});

describe('countDaysBetween', () => {
  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-09-01', '2027-09-30')).toBe(29);
  });
});

describe('shiftMonth', () => {
  it('crosses a year boundary', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });
});

describe('getMonthRange', () => {
  it('includes February 29 in a leap year', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('isLocalDate', () => {
  it.each(['2027-02-29', '2027-1-5', '2027-01-05T10:00', ''])('rejects %j', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });

  it.each(['9999-12-31', '0000-01-01'])('rejects the out-of-range year of %s', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});
