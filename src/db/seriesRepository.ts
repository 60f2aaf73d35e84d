import { and, eq, notExists } from 'drizzle-orm';

import type { SeriesPattern } from '@/domain/repeat';

import type { Queryable } from './database';
import { blockedTimes, reservations, series } from './schema/reservations';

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
