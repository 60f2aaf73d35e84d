import { sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/date';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';

import type { Queryable } from './database';

/** Lists customers with two or more visits and nothing booked from `today`, latest visit first. */
export async function listUnbookedReturningCustomers(
  database: Queryable,
  today: LocalDate,
  { offset, limit }: { offset: number; limit: number },
): Promise<{ id: string; lastVisitDate: LocalDate }[]> {
  // The unary plus selects the customer index over the status index.
  const rows = await database.values<[string, LocalDate]>(sql`
    select id, last_visit_date from customers
    where deleted = 0 and last_visit_date < ${today}
      and (select min(date) < max(date) from sales where customer_id = customers.id)
      and not exists (
        select 1 from reservations
        where customer_id = customers.id and date >= ${today} and +status = 'booked')
    order by last_visit_date desc, sort_key, id
    limit ${limit} offset ${offset}`);
  return rows.map(([id, lastVisitDate]) => ({ id, lastVisitDate }));
}

/** Lists the customers born in the month of `today`: from today on by day, then the earlier days. */
export async function listBirthdayCustomerIds(
  database: Queryable,
  today: LocalDate,
  offset: number,
): Promise<Page<string>> {
  // Both birthday formats end in MM-DD. The unary plus selects a table scan over an index lookup per row.
  const rows = await database.values<[string]>(sql`
    select id from customers
    where substr(birthday, -5, 2) = ${today.slice(5, 7)} and +deleted = 0
    order by substr(birthday, -2) < ${today.slice(8)}, substr(birthday, -2), sort_key, id
    limit ${PAGE_QUERY_LIMIT} offset ${offset}`);
  return buildPage(rows.flat(), offset);
}
