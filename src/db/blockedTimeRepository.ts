import { and, eq, gt, inArray } from 'drizzle-orm';

import type { LocalDate } from '@/domain/date';
import type { BlockedTime } from '@/domain/reservation';

import type { Queryable, Transaction } from './database';
import { blockedTimes } from './schema/reservations';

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

/** Returns the series' blocked times after `date`, in date order. */
export function listFollowingBlockedTimes(
  database: Queryable,
  seriesId: string,
  date: LocalDate,
): Promise<BlockedTime[]> {
  return database
    .select()
    .from(blockedTimes)
    .where(and(eq(blockedTimes.seriesId, seriesId), gt(blockedTimes.date, date)))
    .orderBy(blockedTimes.date);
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
