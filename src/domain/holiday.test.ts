import holidayJp from '@holiday-jp/holiday_jp';

import { getHolidayName } from './holiday';

describe('getHolidayName', () => {
  it('names a holiday in both languages', () => {
    expect(getHolidayName('2027-01-11')).toEqual({ ja: '成人の日', en: 'Coming of Age Day' });
  });

  it('returns undefined for a working day', () => {
    expect(getHolidayName('2027-01-12')).toBeUndefined();
  });

  it('returns undefined for a year outside the table', () => {
    expect(getHolidayName('2100-01-01')).toBeUndefined();
  });

  it('agrees with the installed holiday package', () => {
    const holidays = Object.values(holidayJp.holidays);

    expect(holidays.map(({ date }) => getHolidayName(date))).toEqual(
      holidays.map(({ name, name_en }) => ({ ja: name, en: name_en })),
    );
  });
});
