import { estimateVisitStart, getNextVisitDate } from './nextVisit';

const NOW = new Date(2027, 0, 14, 12, 0);

describe('getNextVisitDate', () => {
  it('adds the usual interval', () => {
    expect(getNextVisitDate({ date: '2027-01-14', start: 600 }, 35, NOW)).toBe('2027-02-18');
  });

  it('adds 4 weeks without a usual interval', () => {
    expect(getNextVisitDate({ date: '2027-01-14', start: 600 }, null, NOW)).toBe('2027-02-11');
  });

  it('returns today for an overdue visit whose time is still ahead', () => {
    expect(getNextVisitDate({ date: '2026-06-01', start: 840 }, null, NOW)).toBe('2027-01-14');
  });

  it('returns tomorrow for an overdue visit whose time has passed', () => {
    expect(getNextVisitDate({ date: '2026-06-01', start: 600 }, null, NOW)).toBe('2027-01-15');
  });
});

describe('estimateVisitStart', () => {
  it('subtracts the duration and rounds down to a quarter hour', () => {
    expect(estimateVisitStart(11 * 60 + 8, 60)).toBe(10 * 60);
  });

  it('is never before midnight', () => {
    expect(estimateVisitStart(20, 60)).toBe(0);
  });
});
