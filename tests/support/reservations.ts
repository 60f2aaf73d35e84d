import { asc } from 'drizzle-orm';

import { blockedTimes, reservations, series } from '@/db/schema/reservations';

import { addBlockedTime, addCustomer, addReservation } from './records';

export const WEEKLY_DATES = ['2027-01-21', '2027-01-28', '2027-02-04', '2027-02-11'];

export function listStoredReservations(database) {
  return database
    .select()
    .from(reservations)
    .orderBy(asc(reservations.date), asc(reservations.start));
}

export function listStoredBlockedTimes(database) {
  return database.select().from(blockedTimes).orderBy(asc(blockedTimes.date));
}

async function addWeeklySeries(database) {
  const id = 'series';
  await database
    .insert(series)
    .values({ id, anchorDate: WEEKLY_DATES[0], intervalUnit: 'week', intervalCount: 1 });
  return id;
}

/** Stores `reservation-0` to `reservation-3` on WEEKLY_DATES, with `valuesByIndex` as overrides. */
export async function addWeeklyReservations(database, valuesByIndex = {}) {
  const seriesId = await addWeeklySeries(database);
  const { id: customerId } = await addCustomer(database);
  for (const [index, date] of WEEKLY_DATES.entries()) {
    const values = { id: `reservation-${index}`, customerId, seriesId, date };
    await addReservation(database, { ...values, ...valuesByIndex[index] });
  }
}

/** Stores `blocked-time-0` to `blocked-time-3` on WEEKLY_DATES. */
export async function addWeeklyBlockedTimes(database) {
  const seriesId = await addWeeklySeries(database);
  for (const [index, date] of WEEKLY_DATES.entries()) {
    await addBlockedTime(database, { id: `blocked-time-${index}`, seriesId, date });
  }
}
