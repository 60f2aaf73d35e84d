import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { Chart, ChartInput } from '@/domain/chart';
import { groupBy } from '@/domain/collections';
import { buildChartSearchRow } from '@/domain/searchText';

import type { Queryable, Transaction } from './database';
import { insertRows } from './insertRows';
import { chartPhotos, charts, chartSearch } from './schema/charts';

async function attachPhotoHashes(
  database: Queryable,
  rows: (typeof charts.$inferSelect)[],
): Promise<Chart[]> {
  const chartIds = rows.map(({ id }) => id);
  const photoRows = await database
    .select()
    .from(chartPhotos)
    .where(inArray(chartPhotos.chartId, chartIds))
    .orderBy(chartPhotos.chartId, chartPhotos.position);
  const photoRowsByChart = groupBy(photoRows, (row) => row.chartId);
  return rows.map(({ createdAt, ...row }) => ({
    ...row,
    photoHashes: (photoRowsByChart.get(row.id) ?? []).map(({ photoHash }) => photoHash),
  }));
}

/** Returns a page of the customer's charts, newest first. */
export async function listCharts(
  database: Queryable,
  customerId: string,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<Chart[]> {
  const rows = await database
    .select()
    .from(charts)
    .where(eq(charts.customerId, customerId))
    .orderBy(desc(charts.date), desc(charts.createdAt), sql`rowid desc`)
    .limit(limit)
    .offset(offset);
  return attachPhotoHashes(database, rows);
}

export async function findLatestChart(
  database: Queryable,
  customerId: string,
): Promise<Chart | null> {
  const [chart] = await listCharts(database, customerId, { limit: 1 });
  return chart ?? null;
}

export async function findChart(database: Queryable, chartId: string): Promise<Chart | null> {
  const rows = await database.select().from(charts).where(eq(charts.id, chartId));
  const [chart] = await attachPhotoHashes(database, rows);
  return chart ?? null;
}

/** Creates or replaces the chart with its photos and search text. */
export async function saveChart(transaction: Transaction, input: ChartInput): Promise<void> {
  const { photoHashes, ...columns } = input;
  const row = { ...columns, updatedAt: new Date().toISOString() };
  await transaction
    .insert(charts)
    .values({ ...row, createdAt: row.updatedAt })
    .onConflictDoUpdate({ target: charts.id, set: row });

  for (const table of [chartPhotos, chartSearch]) {
    await transaction.delete(table).where(eq(table.chartId, input.id));
  }
  const photoRows = photoHashes.map((photoHash, position) => ({
    chartId: input.id,
    position,
    photoHash,
  }));
  await insertRows(transaction, chartPhotos, photoRows);
  await transaction.insert(chartSearch).values(buildChartSearchRow(input));
}

export async function deleteChart(database: Queryable, chartId: string): Promise<void> {
  await database.delete(charts).where(eq(charts.id, chartId));
}

/** Returns the hashes of the deleted charts' photos, whose files remain. */
export async function deleteCustomerCharts(
  transaction: Transaction,
  customerId: string,
): Promise<string[]> {
  const photoRows = await transaction
    .selectDistinct({ photoHash: chartPhotos.photoHash })
    .from(charts)
    .innerJoin(chartPhotos, eq(chartPhotos.chartId, charts.id))
    .where(eq(charts.customerId, customerId));
  await transaction.delete(charts).where(eq(charts.customerId, customerId));
  return photoRows.map(({ photoHash }) => photoHash);
}
