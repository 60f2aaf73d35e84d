import { and, eq, notExists, sql } from 'drizzle-orm';

import type { SeriesPattern } from '@/domain/repeat';
import type { TimeSlot } from '@/domain/timeSlot';

import type { Queryable } from './database';
import { blockedTimes, reservations, series } from './schema/reservations';

export type SlotTable = typeof reservations | typeof blockedTimes;

/** Compares the start too, because a moved occurrence can share its date with another one. */
export function isLaterInSeries(table: SlotTable, seriesId: string, { date, start }: TimeSlot) {
  return and(
    eq(table.seriesId, seriesId),
    sql`(${table.date}, ${table.start}) > (${date}, ${start})`,
  );
}

export async function findSeriesPattern(
  database: Queryable,
  seriesId: string,
): Promise<SeriesPattern | null> {
  const { anchorDate, intervalUnit, intervalCount } = series;
  const [pattern] = await database
    .select({ anchorDate, intervalUnit, intervalCount })
    .from(series)
    .where(eq(series.id, seriesId));
  return pattern ?? null;
}

export async function insertSeries(
  database: Queryable,
  seriesId: string,
  pattern: SeriesPattern,
): Promise<void> {
  await database.insert(series).values({ id: seriesId, ...pattern });
}

export async function deleteSeriesIfUnreferenced(
  database: Queryable,
  seriesId: string,
): Promise<void> {
  const conditions = [reservations, blockedTimes].map((table) =>
    notExists(database.select({ id: table.id }).from(table).where(eq(table.seriesId, seriesId))),
  );
  await database.delete(series).where(and(eq(series.id, seriesId), ...conditions));
}
