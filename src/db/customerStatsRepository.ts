import { and, count, eq, inArray, sql } from 'drizzle-orm';

import { calculateMedianInterval, type CustomerStats } from '@/domain/customerStats';

import type { Queryable } from './database';
import { reservations } from './schema/reservations';
import { sales } from './schema/sales';

type VisitStats = Omit<CustomerStats, 'noShowCount'>;

const NO_VISITS: VisitStats = { totalSpend: 0, visitCount: 0, medianVisitIntervalDays: null };

/** Returns the figures derived from sales, by customer id. A customer without a sale is absent. */
export async function listVisitStats(
  database: Queryable,
  customerIds: string[],
): Promise<Map<string, VisitStats>> {
  const rows = await database.values<[string, number, string]>(sql`
    select customer_id, sum(total), json_group_array(distinct unixepoch(date) / 86400)
    from ${sales} where ${inArray(sales.customerId, customerIds)} group by customer_id`);
  return new Map(
    rows.map(([customerId, totalSpend, dayNumbersJson]) => {
      const dayNumbers = JSON.parse(dayNumbersJson) as number[];
      const medianVisitIntervalDays = calculateMedianInterval(dayNumbers);
      return [customerId, { totalSpend, visitCount: dayNumbers.length, medianVisitIntervalDays }];
    }),
  );
}

export async function getCustomerStats(
  database: Queryable,
  customerId: string,
): Promise<CustomerStats> {
  const [visitStats, [noShowRow]] = await Promise.all([
    listVisitStats(database, [customerId]),
    database
      .select({ noShowCount: count() })
      .from(reservations)
      // The unary plus selects the customer index over the status index.
      .where(and(eq(reservations.customerId, customerId), sql`+status = 'noshow'`)),
  ]);
  return { ...(visitStats.get(customerId) ?? NO_VISITS), noShowCount: noShowRow?.noShowCount ?? 0 };
}
