import { getMonthRange, shiftMonth, toYearMonth, type DateRange, type LocalDate } from './date';

export const EXPORT_PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'all'] as const;
export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9998-12-31' };

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getExportRange(period: ExportPeriod, today: LocalDate): DateRange {
  const year = Number(today.slice(0, 4));
  const ranges = {
    thisMonth: getMonthRange(toYearMonth(today)),
    lastMonth: getMonthRange(shiftMonth(toYearMonth(today), -1)),
    thisYear: getYearRange(year),
    lastYear: getYearRange(year - 1),
    all: ALL_DATES,
  };
  return ranges[period];
}
