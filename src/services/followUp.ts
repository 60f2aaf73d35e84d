import { listCustomersInOrder } from '@/db/customerRepository';
import { listVisitStats } from '@/db/customerStatsRepository';
import type { Queryable } from '@/db/database';
import { listBirthdayCustomerIds, listUnbookedReturningCustomers } from '@/db/followUpRepository';
import type { Customer } from '@/domain/customer';
import type { LocalDate } from '@/domain/date';
import { getOverdueVisitPattern, type OverdueCustomer } from '@/domain/followUp';
import { collectPage, type Page } from '@/domain/page';

const CANDIDATE_BATCH_SIZE = 60;

async function filterOverdueBatch(database: Queryable, today: LocalDate, offset: number) {
  const candidates = await listUnbookedReturningCustomers(database, today, {
    offset,
    limit: CANDIDATE_BATCH_SIZE,
  });
  const visitStats = await listVisitStats(
    database,
    candidates.map(({ id }) => id),
  );
  const matches = candidates.flatMap(({ id, lastVisitDate }, index) => {
    const intervalDays = visitStats.get(id)?.medianVisitIntervalDays ?? null;
    const pattern = getOverdueVisitPattern(lastVisitDate, intervalDays, today);
    return pattern ? [{ index, item: [id, pattern] as const }] : [];
  });
  return { matches, isLastBatch: candidates.length < CANDIDATE_BATCH_SIZE };
}

/** Lists customers past their usual interval with nothing booked, latest visit first. */
export async function listOverdueCustomers(
  database: Queryable,
  today: LocalDate,
  cursor: number,
): Promise<Page<OverdueCustomer>> {
  const page = await collectPage(cursor, CANDIDATE_BATCH_SIZE, (offset) =>
    filterOverdueBatch(database, today, offset),
  );
  const patterns = new Map(page.items);
  const customers = await listCustomersInOrder(database, [...patterns.keys()]);
  const items = customers.flatMap((customer) => {
    const pattern = patterns.get(customer.id);
    return pattern ? [{ ...customer, ...pattern }] : [];
  });
  return { items, nextCursor: page.nextCursor };
}

export async function listBirthdayCustomers(
  database: Queryable,
  today: LocalDate,
  offset: number,
): Promise<Page<Customer>> {
  const { items: ids, nextCursor } = await listBirthdayCustomerIds(database, today, offset);
  return { items: await listCustomersInOrder(database, ids), nextCursor };
}
