import type { TFunction } from 'i18next';

import { findFirstRecordDate, type DatedRecordKind } from '@/db/exportRepository';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/domain/csv';
import {
  getMonthRange,
  shiftDateByDays,
  toYearMonth,
  type DateRange,
  type LocalDate,
} from '@/domain/date';
import { ALL_DATES } from '@/domain/exportPeriod';

import type { AppContext } from '../appContext';
import { RECORD_FORMATS } from './recordFormats';

export type ExportResult = 'shared' | 'empty';

export interface RecordExport {
  kind: DatedRecordKind;
  range: DateRange;
}

function buildFileName({ kind, range: { startDate, endDate } }: RecordExport): string {
  const period = startDate === ALL_DATES.startDate ? 'all' : `${startDate}_${endDate}`;
  return `najimi-${kind}-${period}.csv`;
}

/** Shares the records of a period as a CSV file. It holds one month in memory at a time. */
export async function exportRecords(
  { database, adapters }: AppContext,
  request: RecordExport,
  t: TFunction,
): Promise<ExportResult> {
  const { kind, range } = request;
  const format = RECORD_FORMATS[kind];
  const findNextDate = (startDate: LocalDate) =>
    findFirstRecordDate(database, kind, { ...range, startDate });

  let nextDate = await findNextDate(range.startDate);
  if (nextDate === undefined) return 'empty';

  await adapters.sharing.shareCsv(buildFileName(request), async (append) => {
    append(BYTE_ORDER_MARK + formatCsvRows([format.buildHeader(t)]));
    while (nextDate !== undefined) {
      const monthEndDate = getMonthRange(toYearMonth(nextDate)).endDate;
      const endDate = monthEndDate < range.endDate ? monthEndDate : range.endDate;
      append(formatCsvRows(await format.loadRows(database, { startDate: nextDate, endDate }, t)));
      nextDate = await findNextDate(shiftDateByDays(endDate, 1));
    }
  });
  return 'shared';
}
