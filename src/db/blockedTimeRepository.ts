import { and, eq, gte, inArray } from 'drizzle-orm';

import type { LocalDate } from '@/domain/date';
import type { BlockedTime } from '@/domain/reservation';
import { ALL_DAY_RANGE, type TimeSlot } from '@/domain/timeSlot';

import type { Queryable, Transaction } from './database';
import { blockedTimes } from './schema/reservations';
import { isLaterInSeries } from './seriesRepository';

export async function findBlockedTime(
  database: Queryable,
  blockedTimeId: string,
): Promise<BlockedTime | null> {
  const [row] = await database
    .select()
    .from(blockedTimes)
    .where(eq(blockedTimes.id, blockedTimeId));
  return row ?? null;
}

/** Returns the series' blocked times after `slot`, in chronological order. */
export function listFollowingBlockedTimes(
  database: Queryable,
  seriesId: string,
  slot: TimeSlot,
): Promise<BlockedTime[]> {
  return database
    .select()
    .from(blockedTimes)
    .where(isLaterInSeries(blockedTimes, seriesId, slot))
    .orderBy(blockedTimes.date, blockedTimes.start);
}

/** Returns the dates from `startDate` on that have an all-day blocked time. */
export async function listDaysOff(database: Queryable, startDate: LocalDate): Promise<LocalDate[]> {
  const { date, start, end } = blockedTimes;
  const rows = await database
    .select({ date })
    .from(blockedTimes)
    .where(and(gte(date, startDate), eq(start, ALL_DAY_RANGE.start), eq(end, ALL_DAY_RANGE.end)));
  return rows.map((row) => row.date);
}

export async function saveBlockedTimes(
  transaction: Transaction,
  records: BlockedTime[],
): Promise<void> {
  for (const record of records) {
    await transaction
      .insert(blockedTimes)
      .values(record)
      .onConflictDoUpdate({ target: blockedTimes.id, set: record });
  }
}

export async function deleteBlockedTimes(
  database: Queryable,
  blockedTimeIds: string[],
): Promise<void> {
  await database.delete(blockedTimes).where(inArray(blockedTimes.id, blockedTimeIds));
}
