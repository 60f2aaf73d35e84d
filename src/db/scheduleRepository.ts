import { and, between, count, desc, eq, lt, ne, sql, type SQL } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { getMonthRange, type LocalDate, type YearMonth } from '@/domain/date';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';
import {
  isAllDay,
  type MonthSummary,
  type ScheduledBlockedTime,
  type ScheduledReservation,
  type ScheduleEntry,
} from '@/domain/schedule';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { products } from './schema/products';
import { blockedTimes, reservationItems, reservations } from './schema/reservations';
import { sales } from './schema/sales';

// Earlier bookings count, so that only the first of a new customer's repeats is marked.
const IS_FIRST_VISIT = sql`
  ${reservations.status} in ('booked', 'completed')
  and not ${customers.deleted}
  and coalesce(${customers.importedLastVisitDate} >= ${reservations.date}, true)
  and not exists (
    select 1 from sales earlier
    where earlier.customer_id = ${reservations.customerId} and earlier.date < ${reservations.date})
  and not exists (
    select 1 from reservations earlier indexed by reservations_customer_index
    where earlier.customer_id = ${reservations.customerId}
      and (earlier.date, earlier.start_minute) < (${reservations.date}, ${reservations.start})
      and earlier.status in ('booked', 'completed'))`.mapWith(Boolean);

const RESERVED_PRODUCTS = sql`
  ${reservationItems} join ${products} on ${products.id} = ${reservationItems.productId}
  where ${reservationItems.reservationId} = ${reservations.id}`;

const PRODUCT_NAMES = sql`(
  select json_group_array(${products.name} order by ${reservationItems.position})
  from ${RESERVED_PRODUCTS})`.mapWith((json: string) => JSON.parse(json) as string[]);

const AMOUNT = sql<number>`
  coalesce(${sales.total}, (select sum(${products.price}) from ${RESERVED_PRODUCTS}), 0)`;

function selectReservations(database: Queryable, condition: SQL | undefined) {
  return database
    .select({
      kind: sql<'reservation'>`'reservation'`,
      id: reservations.id,
      customerId: reservations.customerId,
      date: reservations.date,
      start: reservations.start,
      end: reservations.end,
      status: reservations.status,
      customerName: sql<string | null>`iif(${customers.deleted}, null, ${customers.name})`,
      productNames: PRODUCT_NAMES,
      amount: AMOUNT,
      isFirstVisit: IS_FIRST_VISIT,
    })
    .from(reservations)
    .innerJoin(customers, eq(customers.id, reservations.customerId))
    .leftJoin(sales, eq(sales.reservationId, reservations.id))
    .where(condition);
}

async function listBlockedTimes(
  database: Queryable,
  condition: SQL,
): Promise<ScheduledBlockedTime[]> {
  const rows = await database.select().from(blockedTimes).where(condition);
  return rows.map((row) => ({ ...row, kind: 'blockedTime' }));
}

/** Returns the reservations of every status and the blocked times on `date`, by start time. */
export async function listDayEntries(
  database: Queryable,
  date: LocalDate,
): Promise<ScheduleEntry[]> {
  const rows = await selectReservations(database, eq(reservations.date, date));
  const entries = [...rows, ...(await listBlockedTimes(database, eq(blockedTimes.date, date)))];
  return entries.sort((first, second) => first.start - second.start || second.end - first.end);
}

/** Omits the days that have neither a counted reservation nor a blocked time. */
export async function getMonthSummary(
  database: Queryable,
  month: YearMonth,
): Promise<MonthSummary> {
  const { startDate, endDate } = getMonthRange(month);
  const countRows = await database
    .select({ date: reservations.date, reservationCount: count() })
    .from(reservations)
    .where(
      and(between(reservations.date, startDate, endDate), ne(reservations.status, 'cancelled')),
    )
    .groupBy(reservations.date);
  const blockedRows = await listBlockedTimes(
    database,
    between(blockedTimes.date, startDate, endDate),
  );

  const summary: MonthSummary = {};
  for (const { date, reservationCount } of countRows) {
    summary[date] = { reservationCount, hasBlockedTime: false, allDayTitle: null };
  }
  for (const [date, dayRows] of groupBy(blockedRows, (row) => row.date)) {
    summary[date] = {
      reservationCount: summary[date]?.reservationCount ?? 0,
      hasBlockedTime: true,
      allDayTitle: dayRows.find(isAllDay)?.title ?? null,
    };
  }
  return summary;
}

/** An open reservation is dated before `today` and still booked. */
function isOpen(today: LocalDate) {
  return and(eq(reservations.status, 'booked'), lt(reservations.date, today));
}

export async function countOpenReservations(
  database: Queryable,
  today: LocalDate,
): Promise<number> {
  const [row] = await database.select({ count: count() }).from(reservations).where(isOpen(today));
  return row?.count ?? 0;
}

/** Returns the page at `offset`, newest first. */
export async function listOpenReservations(
  database: Queryable,
  today: LocalDate,
  offset: number,
): Promise<Page<ScheduledReservation>> {
  const rows = await selectReservations(database, isOpen(today))
    .orderBy(desc(reservations.date), desc(reservations.start), reservations.id)
    .limit(PAGE_QUERY_LIMIT)
    .offset(offset);
  return buildPage(rows, offset);
}
