import { desc, eq, inArray } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import {
  calculateSaleTotal,
  type PayMethod,
  type Sale,
  type SaleInput,
  type SaleLine,
} from '@/domain/sale';

import { recomputeLastVisitDates } from './customerRepository';
import type { Queryable, Transaction } from './database';
import { insertRows } from './insertRows';
import { setReservationStatus } from './reservationRepository';
import { reservations } from './schema/reservations';
import { saleLines, sales } from './schema/sales';

/** Returns each of `saleRows` with its lines, in the order in which they were entered. */
export async function attachSaleLines<Row extends { id: string }>(
  database: Queryable,
  saleRows: Row[],
): Promise<(Row & { lines: SaleLine[] })[]> {
  const saleIds = saleRows.map(({ id }) => id);
  const lineRows = await database
    .select()
    .from(saleLines)
    .where(inArray(saleLines.saleId, saleIds))
    .orderBy(saleLines.saleId, saleLines.position);
  const lineRowsBySale = groupBy(lineRows, (row) => row.saleId);

  return saleRows.map((row) => ({
    ...row,
    lines: (lineRowsBySale.get(row.id) ?? []).map(({ saleId, position, ...line }) => line),
  }));
}

export async function findSale(database: Queryable, saleId: string): Promise<Sale | null> {
  const rows = await database.select().from(sales).where(eq(sales.id, saleId));
  const [sale] = await attachSaleLines(database, rows);
  return sale ?? null;
}

export async function findLastPayMethod(
  database: Queryable,
  customerId: string,
): Promise<PayMethod | null> {
  const [lastSale] = await database
    .select({ payMethod: sales.payMethod })
    .from(sales)
    .where(eq(sales.customerId, customerId))
    .orderBy(desc(sales.date), desc(sales.time))
    .limit(1);
  return lastSale?.payMethod ?? null;
}

/**
 * Creates or replaces the sale and recomputes the last visits. Its reservation becomes completed
 * and takes the sale's customer.
 */
export async function saveSale(
  transaction: Transaction,
  { lines, ...columns }: SaleInput,
): Promise<void> {
  const previousSale = await findSale(transaction, columns.id);
  const row = { ...columns, total: calculateSaleTotal(lines, columns.discount) };
  await transaction.insert(sales).values(row).onConflictDoUpdate({ target: sales.id, set: row });

  await transaction.delete(saleLines).where(eq(saleLines.saleId, row.id));
  const lineRows = lines.map((line, position) => ({ ...line, saleId: row.id, position }));
  await insertRows(transaction, saleLines, lineRows);

  if (row.reservationId) {
    await transaction
      .update(reservations)
      .set({ status: 'completed', customerId: row.customerId ?? undefined })
      .where(eq(reservations.id, row.reservationId));
  }
  const customerIds = [row.customerId, previousSale?.customerId].flatMap((id) => id ?? []);
  await recomputeLastVisitDates(transaction, customerIds);
}

/** Deletes the sale, returns its reservation to booked and recomputes the last visit. */
export async function deleteSale(transaction: Transaction, saleId: string): Promise<void> {
  const [sale] = await transaction.delete(sales).where(eq(sales.id, saleId)).returning();
  if (sale?.reservationId) await setReservationStatus(transaction, sale.reservationId, 'booked');
  if (sale?.customerId) await recomputeLastVisitDates(transaction, [sale.customerId]);
}
