import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { CustomerOverview, DeletionCounts, HistoryEntry } from '@/domain/customerHistory';
import { toLocalDate } from '@/domain/date';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';
import { toMinuteOfDay } from '@/domain/time';

import type { Queryable, Transaction } from './database';
import { reservations } from './schema/reservations';
import { deleteSeriesIfUnreferenced } from './seriesRepository';

/** A sale is listed by itself unless it belongs to a reservation of the same customer. */
function selectHistoryRows(customerId: string): SQL {
  return sql`
    select 'reservation' as kind, r.id, r.date, r.start_minute, r.end_minute, r.status,
      s.id as sale_id, s.total
    from reservations r left join sales s on s.reservation_id = r.id and +s.customer_id = r.customer_id
    where r.customer_id = ${customerId}
    union all
    select 'sale', s.id, s.date, s.time_minute, null, null, s.id, s.total
    from sales s left join reservations r on r.id = s.reservation_id
    where s.customer_id = ${customerId} and r.customer_id is not s.customer_id`;
}

/** Lists reservations and sales, latest first. */
export async function listCustomerHistory(
  database: Queryable,
  customerId: string,
  offset: number,
): Promise<Page<HistoryEntry>> {
  const rows = await database.values<[string]>(sql`
    select json_object(
      'kind', kind, 'id', id, 'date', date, 'start', start_minute, 'end', end_minute,
      'status', status, 'total', total,
      'itemNames', json(case
        when sale_id is not null then (
          select json_group_array(name_snapshot order by position)
          from sale_lines line where line.sale_id = entry.sale_id)
        else (
          select json_group_array(name order by position)
          from reservation_items join products on products.id = product_id
          where reservation_id = entry.id)
      end))
    from (
      ${selectHistoryRows(customerId)}
      order by 3 desc, 4 desc, 2 limit ${PAGE_QUERY_LIMIT} offset ${offset}
    ) entry
    order by date desc, start_minute desc, id`);
  return buildPage(
    rows.map(([entryJson]) => JSON.parse(entryJson) as HistoryEntry),
    offset,
  );
}

/** Matches the customer's reservations that start at or after `now` and are not completed. */
function isUpcoming(customerId: string, now: Date): SQL {
  return sql`customer_id = ${customerId} and status <> 'completed'
    and (date, start_minute) >= (${toLocalDate(now)}, ${toMinuteOfDay(now)})`;
}

function selectChartCount(customerId: string): SQL {
  return sql`(select count(*) from charts where customer_id = ${customerId})`;
}

export async function getCustomerOverview(
  database: Queryable,
  customerId: string,
  now: Date,
): Promise<CustomerOverview> {
  const [[chartCount, historyCount] = [0, 0]] = await database.values<[number, number]>(
    sql`select ${selectChartCount(customerId)}, count(*) from (${selectHistoryRows(customerId)})`,
  );
  const { id, date, start } = reservations;
  const [nextReservation = null] = await database
    .select({ id, date, start })
    .from(reservations)
    // The unary plus selects the customer index over the status index.
    .where(and(isUpcoming(customerId, now), eq(sql`+status`, 'booked')))
    .orderBy(date, start)
    .limit(1);
  return { chartCount, historyCount, nextReservation };
}

export async function getDeletionCounts(
  database: Queryable,
  customerId: string,
  now: Date,
): Promise<DeletionCounts> {
  const [[chartCount, photoCount, upcomingReservationCount] = [0, 0, 0]] = await database.values<
    [number, number, number]
  >(sql`
    select ${selectChartCount(customerId)},
      (select count(*) from charts join chart_photos on chart_id = id where customer_id = ${customerId})
        + (select count(photo_hash) from customers where id = ${customerId}),
      (select count(*) from reservations where ${isUpcoming(customerId, now)})`);
  return { chartCount, photoCount, upcomingReservationCount };
}

export async function deleteUpcomingReservations(
  transaction: Transaction,
  customerId: string,
  now: Date,
): Promise<void> {
  const deletedRows = await transaction
    .delete(reservations)
    .where(isUpcoming(customerId, now))
    .returning({ seriesId: reservations.seriesId });
  for (const seriesId of new Set(deletedRows.flatMap((row) => row.seriesId ?? []))) {
    await deleteSeriesIfUnreferenced(transaction, seriesId);
  }
}

export async function clearCustomerReminders(
  database: Queryable,
  customerId: string,
): Promise<void> {
  await database
    .update(reservations)
    .set({ reminderMinutes: null })
    .where(eq(reservations.customerId, customerId));
}
