import {
  countBars,
  getBarPeriod,
  getComparedSpans,
  listYearsSince,
  shiftPeriod,
} from './salesPeriod';

describe('shiftPeriod', () => {
  it('moves from January 31 to February', () => {
    expect(shiftPeriod({ unit: 'month', date: '2027-01-31' }, 1).date).toBe('2027-02-28');
  });

  it('moves from February 29 to a common year', () => {
    expect(shiftPeriod({ unit: 'year', date: '2028-02-29' }, -1).date).toBe('2027-02-28');
  });
});

describe('countBars', () => {
  it.each([
    ['day', '2027-02-10', 24],
    ['month', '2027-02-10', 28],
    ['month', '2028-02-10', 29],
    ['year', '2027-02-10', 12],
  ])('gives the %s of %s %d bars', (unit, date, expected) => {
    expect(countBars({ unit, date })).toBe(expected);
  });
});

describe('getBarPeriod', () => {
  it.each([
    ['year', { unit: 'month', date: '2027-03-01' }],
    ['month', { unit: 'day', date: '2027-06-03' }],
    ['day', null],
  ])('returns the period of the third bar of a %s', (unit, expected) => {
    expect(getBarPeriod({ unit, date: '2027-06-20' }, 2)).toEqual(expected);
  });
});

describe('getComparedSpans', () => {
  it.each([
    ['a month in progress', 'month', '2027-01-01', '2027-01-14', '2026-12-01', '2026-12-14'],
    ['March 30', 'month', '2027-03-01', '2027-03-30', '2027-02-01', '2027-02-28'],
    ['the last day of February', 'month', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
    ['a past month', 'month', '2026-11-10', '2027-01-14', '2026-10-01', '2026-10-31'],
    ['a year in progress', 'year', '2028-01-01', '2028-02-29', '2027-01-01', '2027-02-28'],
    ['a past day', 'day', '2027-01-01', '2027-01-14', '2026-12-31', '2026-12-31'],
  ])('returns the previous span for %s', (_title, unit, date, today, startDate, endDate) => {
    expect(getComparedSpans({ unit, date }, today, 12).previous).toEqual({ startDate, endDate });
  });

  it('compares today with yesterday up to the end of the current hour', () => {
    expect(getComparedSpans({ unit: 'day', date: '2027-01-14' }, '2027-01-14', 12)).toMatchObject({
      current: { startDate: '2027-01-14', endTime: 780 },
      previous: { startDate: '2027-01-13', endTime: 780 },
    });
  });

  it('returns null for a future period', () => {
    expect(getComparedSpans({ unit: 'month', date: '2027-02-01' }, '2027-01-14', 12)).toBeNull();
  });
});

describe('listYearsSince', () => {
  it('lists the newest year first', () => {
    expect(listYearsSince('2026-12-31', '2027-01-14')).toEqual(['2027-01-01', '2026-01-01']);
  });

  it('lists the current year when the first date is in the future', () => {
    expect(listYearsSince('2029-01-01', '2027-01-14')).toEqual(['2027-01-01']);
  });
});
