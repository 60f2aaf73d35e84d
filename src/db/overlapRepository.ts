import { and, eq, gt, inArray, lt } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { isOccupyingStatus } from '@/domain/reservation';
import { areTimeRangesOverlapping } from '@/domain/time';
import type { Overlap, TimeSlot } from '@/domain/timeSlot';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { blockedTimes, reservations } from './schema/reservations';
import type { SlotTable } from './seriesRepository';

function getSlotColumns({ id, date, start, end }: SlotTable) {
  return { id, date, start, end };
}

/** Selects the rows on the dates of `slots`, between their earliest start and their latest end. */
function isWithinBounds(table: SlotTable, slots: TimeSlot[]) {
  const dates = slots.map(({ date }) => date);
  return and(
    inArray(table.date, dates),
    lt(table.start, Math.max(...slots.map(({ end }) => end))),
    gt(table.end, Math.min(...slots.map(({ start }) => start))),
  );
}

/** Returns what occupies any of `slots`, other than `excludedIds`, in chronological order. */
export async function listOverlaps(
  database: Queryable,
  slots: TimeSlot[],
  excludedIds: string[],
): Promise<Overlap[]> {
  if (slots.length === 0) return [];
  const [reservationRows, blockedTimeRows] = await Promise.all([
    database
      .select({
        ...getSlotColumns(reservations),
        title: customers.name,
        status: reservations.status,
      })
      .from(reservations)
      .innerJoin(customers, eq(customers.id, reservations.customerId))
      .where(isWithinBounds(reservations, slots)),
    database
      .select({ ...getSlotColumns(blockedTimes), title: blockedTimes.title })
      .from(blockedTimes)
      .where(isWithinBounds(blockedTimes, slots)),
  ]);
  const occupyingRows = reservationRows.flatMap(({ status, ...row }) =>
    isOccupyingStatus(status) ? [row] : [],
  );
  const slotsByDate = groupBy(slots, ({ date }) => date);

  return [...occupyingRows, ...blockedTimeRows]
    .filter((row) => !excludedIds.includes(row.id))
    .filter((row) => slotsByDate.get(row.date)?.some((slot) => areTimeRangesOverlapping(slot, row)))
    .sort((first, second) => first.date.localeCompare(second.date) || first.start - second.start);
}
