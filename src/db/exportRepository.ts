import { and, between, count, eq, gt, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/date';

import type { Queryable } from './database';
import { chartPhotos, charts } from './schema/charts';
import { customers } from './schema/customers';
import { products } from './schema/products';
import { reservationItems, reservations } from './schema/reservations';
import { saleLines, sales } from './schema/sales';

const DATED_TABLES = { sales, reservations, charts };

export type DatedRecordKind = keyof typeof DATED_TABLES;

/** A deleted customer's name is empty. */
const customerName = customers.name;

/** Returns up to `limit` ids of live customers in reading order, after the customer `cursor`. */
export function listCustomerKeys(
  database: Queryable,
  cursor: { sortKey: string; id: string },
  limit: number,
) {
  const { sortKey, id } = customers;
  return database
    .select({ sortKey, id })
    .from(customers)
    .where(
      and(
        eq(customers.deleted, false),
        gt(sql`(${sortKey}, ${id})`, sql`(${cursor.sortKey}, ${cursor.id})`),
      ),
    )
    .orderBy(sortKey, id)
    .limit(limit);
}

export async function findFirstRecordDate(
  database: Queryable,
  kind: DatedRecordKind,
  { startDate, endDate }: DateRange,
): Promise<LocalDate | undefined> {
  const table = DATED_TABLES[kind];
  const [row] = await database
    .select({ date: table.date })
    .from(table)
    .where(between(table.date, startDate, endDate))
    .orderBy(table.date)
    .limit(1);
  return row?.date;
}

/** Returns one row for each sale line, and one with a null `line` for a sale without lines. */
export function listSaleLineRows(database: Queryable, { startDate, endDate }: DateRange) {
  return database
    .select({ sale: sales, customerName, line: saleLines })
    .from(sales)
    .leftJoin(customers, eq(customers.id, sales.customerId))
    .leftJoin(saleLines, eq(saleLines.saleId, sales.id))
    .where(between(sales.date, startDate, endDate))
    .orderBy(sales.date, sales.time, sales.id, saleLines.position);
}

/** Returns one row for each reservation item, and one with a null `productName` without items. */
export function listReservationItemRows(database: Queryable, { startDate, endDate }: DateRange) {
  return database
    .select({ reservation: reservations, customerName, productName: products.name })
    .from(reservations)
    .innerJoin(customers, eq(customers.id, reservations.customerId))
    .leftJoin(reservationItems, eq(reservationItems.reservationId, reservations.id))
    .leftJoin(products, eq(products.id, reservationItems.productId))
    .where(between(reservations.date, startDate, endDate))
    .orderBy(reservations.date, reservations.start, reservations.id, reservationItems.position);
}

export function listChartRows(database: Queryable, { startDate, endDate }: DateRange) {
  return database
    .select({ chart: charts, customerName, photoCount: count(chartPhotos.photoHash) })
    .from(charts)
    .innerJoin(customers, eq(customers.id, charts.customerId))
    .leftJoin(chartPhotos, eq(chartPhotos.chartId, charts.id))
    .where(between(charts.date, startDate, endDate))
    .groupBy(charts.date, charts.createdAt, charts.id)
    .orderBy(charts.date, charts.createdAt, charts.id);
}
