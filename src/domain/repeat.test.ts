import { getRepeatError, listFollowingDates } from './repeat';
import { decodeValidationMessage } from './validation';

const WEEKLY = { intervalUnit: 'week', intervalCount: 1 };
const MONTHLY = { intervalUnit: 'month', intervalCount: 1 };

describe('listFollowingDates', () => {
  it('includes a date that equals endDate', () => {
    const pattern = { ...WEEKLY, intervalCount: 2, anchorDate: '2027-03-04' };

    expect(listFollowingDates(pattern, 0, '2027-04-01')).toEqual(['2027-03-18', '2027-04-01']);
  });

  it('leaves out the date after endDate', () => {
    const pattern = { ...WEEKLY, anchorDate: '2027-03-04' };

    expect(listFollowingDates(pattern, 0, '2027-03-17')).toEqual(['2027-03-11']);
  });

  it('falls on the last day of shorter months and returns to the 31st', () => {
    const pattern = { ...MONTHLY, anchorDate: '2027-01-31' };

    expect(listFollowingDates(pattern, 0, '2027-05-31')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
      '2027-05-31',
    ]);
  });

  it('falls on February 29 in a leap year', () => {
    const pattern = { ...MONTHLY, anchorDate: '2028-01-31' };

    expect(listFollowingDates(pattern, 0, '2028-02-29')).toEqual(['2028-02-29']);
  });
});

describe('getRepeatError', () => {
  function getErrorKey(interval, end) {
    const message = getRepeatError('2027-01-14', { ...interval, end });
    return message && decodeValidationMessage(message).key;
  }

  it.each([
    [WEEKLY, { type: 'count', count: 105 }],
    [MONTHLY, { type: 'count', count: 25 }],
    [WEEKLY, { type: 'date', date: '2027-01-21' }],
    [WEEKLY, { type: 'date', date: '2029-01-14' }],
  ])('accepts %j ending at %j', (interval, end) => {
    expect(getErrorKey(interval, end)).toBeUndefined();
  });

  it.each([1, 26, 1e20])('rejects a monthly count of %d', (count) => {
    expect(getErrorKey(MONTHLY, { type: 'count', count })).toBe('repeat.errors.count');
  });

  it('rejects an end date over 2 years ahead', () => {
    expect(getErrorKey(WEEKLY, { type: 'date', date: '2029-01-15' })).toBe(
      'repeat.errors.endTooLate',
    );
  });

  it('rejects an end date before the second occurrence', () => {
    expect(getErrorKey(WEEKLY, { type: 'date', date: '2027-01-20' })).toBe(
      'repeat.errors.endTooEarly',
    );
  });
});
