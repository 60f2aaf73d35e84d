import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import type { Reservation, ReservationStatus } from '@/domain/reservation';
import type { TimeSlot } from '@/domain/timeSlot';

import type { Queryable, Transaction } from './database';
import { insertRows } from './insertRows';
import { reservationItems, reservations } from './schema/reservations';
import { sales } from './schema/sales';
import { isLaterInSeries } from './seriesRepository';

async function listReservationsWhere(
  database: Queryable,
  condition: SQL | undefined,
): Promise<Reservation[]> {
  const [rows, itemRows] = await Promise.all([
    database
      .select({ ...getTableColumns(reservations), saleId: sales.id })
      .from(reservations)
      .leftJoin(sales, eq(sales.reservationId, reservations.id))
      .where(condition)
      .orderBy(reservations.date, reservations.start),
    database
      .select(getTableColumns(reservationItems))
      .from(reservations)
      .innerJoin(reservationItems, eq(reservationItems.reservationId, reservations.id))
      .where(condition)
      .orderBy(reservationItems.position),
  ]);
  const itemRowsByReservation = groupBy(itemRows, (row) => row.reservationId);
  return rows.map((row) => ({
    ...row,
    itemIds: (itemRowsByReservation.get(row.id) ?? []).map(({ productId }) => productId),
  }));
}

export async function findReservation(
  database: Queryable,
  reservationId: string,
): Promise<Reservation | null> {
  const [reservation] = await listReservationsWhere(database, eq(reservations.id, reservationId));
  return reservation ?? null;
}

/** Returns the series' reservations after `slot`, in chronological order. */
export function listFollowingReservations(
  database: Queryable,
  seriesId: string,
  slot: TimeSlot,
): Promise<Reservation[]> {
  return listReservationsWhere(database, isLaterInSeries(reservations, seriesId, slot));
}

/** Creates or replaces each reservation with its items. `saleId` is derived and not written. */
export async function saveReservations(
  transaction: Transaction,
  records: Reservation[],
): Promise<void> {
  for (const { itemIds, saleId, ...row } of records) {
    await transaction
      .insert(reservations)
      .values(row)
      .onConflictDoUpdate({ target: reservations.id, set: row });
  }
  const reservationIds = records.map(({ id }) => id);
  await transaction
    .delete(reservationItems)
    .where(inArray(reservationItems.reservationId, reservationIds));
  const itemRows = records.flatMap(({ id, itemIds }) =>
    itemIds.map((productId, position) => ({ reservationId: id, position, productId })),
  );
  await insertRows(transaction, reservationItems, itemRows);
}

/** The caller creates or removes the sale of a completed reservation in the same `transaction`. */
export async function setReservationStatus(
  transaction: Transaction,
  reservationId: string,
  status: ReservationStatus,
): Promise<void> {
  await transaction.update(reservations).set({ status }).where(eq(reservations.id, reservationId));
}

/** Their sales remain, without a reservation. */
export async function deleteReservations(
  database: Queryable,
  reservationIds: string[],
): Promise<void> {
  await database.delete(reservations).where(inArray(reservations.id, reservationIds));
}
