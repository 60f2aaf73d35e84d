import type { Transaction } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { blockedTimes, series } from '@/db/schema/reservations';
import type { LocalDate } from '@/domain/date';
import { MINUTES_PER_DAY } from '@/domain/time';

import type { Shop } from './buildWorkingDay';

const TITLES = { en: 'Day off', ja: '定休日' };

/** Blocks each of the weekly `dates` for the whole day, as one series. */
export async function addWeeklyDayOff(
  transaction: Transaction,
  { random, language }: Shop,
  dates: LocalDate[],
): Promise<void> {
  const [anchorDate] = dates;
  if (anchorDate === undefined) return;
  const seriesId = random.nextUuid();
  await transaction
    .insert(series)
    .values({ id: seriesId, anchorDate, intervalUnit: 'week', intervalCount: 1 });
  const values = { title: TITLES[language], start: 0, end: MINUTES_PER_DAY, seriesId };
  const rows = dates.map((date) => ({ id: random.nextUuid(), date, ...values }));
  await insertRows(transaction, blockedTimes, rows);
}
