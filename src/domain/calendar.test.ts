import {
  buildMonthGrid,
  fromDayIndex,
  fromMonthIndex,
  getDayType,
  getDefaultDate,
  listWeekDates,
  toDayIndex,
  toMonthIndex,
  toWeekIndex,
} from './calendar';

describe('buildMonthGrid', () => {
  it('puts the 1st under its weekday', () => {
    expect(buildMonthGrid('2027-01')[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it.each([
    ['2026-02', 4],
    ['2027-02', 5],
    ['2027-01', 6],
  ])('gives %s %i full weeks', (month, weekCount) => {
    expect(buildMonthGrid(month).map((week) => week.length)).toEqual(Array(weekCount).fill(7));
  });

  it.each(['2026-04', '2026-09'])('lists each day of %s once across a clock change', (month) => {
    const expectedDates = Array.from(
      { length: 30 },
      (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
    );

    expect(buildMonthGrid(month).flat().filter(Boolean)).toEqual(expectedDates);
  });
});

describe('getDayType', () => {
  it.each([
    ['2027-01-14', 'weekday'],
    ['2027-01-16', 'saturday'],
    ['2027-01-17', 'sundayOrHoliday'],
  ])('classifies %s as %s', (date, expectedType) => {
    expect(getDayType(date)).toBe(expectedType);
  });

  it('classifies a holiday on a Saturday as a holiday', () => {
    expect(getDayType('2028-01-01')).toBe('sundayOrHoliday');
  });
});

describe('listWeekDates', () => {
  it('runs from Sunday to Saturday across the end of a year', () => {
    const dates = listWeekDates('2027-01-01');

    expect([dates[0], dates[6]]).toEqual(['2026-12-27', '2027-01-02']);
  });
});

describe('getDefaultDate', () => {
  it('returns today for the month that holds today', () => {
    expect(getDefaultDate('2027-01', '2027-01-14')).toBe('2027-01-14');
  });

  it('returns the 1st for another month', () => {
    expect(getDefaultDate('2027-02', '2027-01-14')).toBe('2027-02-01');
  });
});

describe('page indexes', () => {
  it.each(['1900-01-01', '2026-09-06', '2100-12-31'])(
    'converts %s to an index and back',
    (date) => {
      expect(fromDayIndex(toDayIndex(date))).toBe(date);
    },
  );

  it('numbers January directly after December', () => {
    expect(fromMonthIndex(toMonthIndex('2026-12') + 1)).toBe('2027-01');
  });

  it('starts a new week index on Sunday', () => {
    expect(toWeekIndex('2027-01-17') - toWeekIndex('2027-01-16')).toBe(1);
  });
});
