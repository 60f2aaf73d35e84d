import { eq, inArray } from 'drizzle-orm';

import { isOccupyingStatus } from '@/domain/reservation';
import { areTimeRangesOverlapping } from '@/domain/time';
import type { Overlap, TimeSlot } from '@/domain/timeSlot';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { blockedTimes, reservations } from './schema/reservations';

function getSlotColumns({ id, date, start, end }: typeof reservations | typeof blockedTimes) {
  return { id, date, start, end };
}

/** Returns what occupies any of `slots`, other than `excludedIds`, in chronological order. */
export async function listOverlaps(
  database: Queryable,
  slots: TimeSlot[],
  excludedIds: string[],
): Promise<Overlap[]> {
  const dates = slots.map(({ date }) => date);
  const [reservationRows, blockedTimeRows] = await Promise.all([
    database
      .select({
        ...getSlotColumns(reservations),
        title: customers.name,
        status: reservations.status,
      })
      .from(reservations)
      .innerJoin(customers, eq(customers.id, reservations.customerId))
      .where(inArray(reservations.date, dates)),
    database
      .select({ ...getSlotColumns(blockedTimes), title: blockedTimes.title })
      .from(blockedTimes)
      .where(inArray(blockedTimes.date, dates)),
  ]);
  const occupyingRows = reservationRows.flatMap(({ status, ...row }) =>
    isOccupyingStatus(status) ? [row] : [],
  );

  return [...occupyingRows, ...blockedTimeRows]
    .filter((row) => !excludedIds.includes(row.id))
    .filter((row) =>
      slots.some((slot) => slot.date === row.date && areTimeRangesOverlapping(slot, row)),
    )
    .sort((first, second) => first.date.localeCompare(second.date) || first.start - second.start);
}
