import { and, between, count, isNotNull, lt, max, min, sql, type SQL } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/date';
import {
  countBars,
  getPeriodRange,
  type ComparedSpans,
  type PeriodUnit,
  type SalesPeriod,
  type SalesSpan,
} from '@/domain/salesPeriod';
import { calculatePercent, type SalesSummary, type SalesTotal } from '@/domain/salesReport';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { sales } from './schema/sales';

export const salesTotalColumns = {
  total: sql<number>`coalesce(sum(${sales.total}), 0)`,
  saleCount: count(),
};

export function isSaleInSpan({ startDate, endDate, endTime }: SalesSpan): SQL | undefined {
  return and(
    between(sales.date, startDate, endDate),
    endTime === undefined ? undefined : lt(sales.time, endTime),
  );
}

export async function sumSales(
  database: Queryable,
  condition: SQL | undefined,
): Promise<SalesTotal> {
  const [row] = await database.select(salesTotalColumns).from(sales).where(condition);
  return row ?? { total: 0, saleCount: 0 };
}

export async function findFirstSaleDate(database: Queryable): Promise<LocalDate | null> {
  const [row] = await database.select({ date: min(sales.date) }).from(sales);
  return row?.date ?? null;
}

const BAR_INDEXES: Record<PeriodUnit, SQL<number>> = {
  day: sql`${sales.time} / 60`,
  month: sql`substr(${sales.date}, 9, 2) - 1`,
  year: sql`substr(${sales.date}, 6, 2) - 1`,
};

async function listBars(database: Queryable, period: SalesPeriod): Promise<SalesTotal[]> {
  const rows = await database
    .select({ barIndex: BAR_INDEXES[period.unit], ...salesTotalColumns })
    .from(sales)
    .where(isSaleInSpan(getPeriodRange(period)))
    .groupBy(BAR_INDEXES[period.unit]);
  const barsByIndex = new Map(rows.map(({ barIndex, ...bar }) => [barIndex, bar]));
  return Array.from(
    { length: countBars(period) },
    (_, barIndex) => barsByIndex.get(barIndex) ?? { total: 0, saleCount: 0 },
  );
}

/** A customer is returning when a sale or an imported visit precedes their last visit in `range`. */
async function getReturningPercent(database: Queryable, range: DateRange): Promise<number | null> {
  const visits = database
    .select({ customerId: sales.customerId, lastDate: max(sales.date).as('last_date') })
    .from(sales)
    .where(and(isSaleInSpan(range), isNotNull(sales.customerId)))
    .groupBy(sales.customerId);
  const [[returningCount, customerCount] = [0, 0]] = await database.values<[number, number]>(sql`
    select
      count(*) filter (where
        exists (select 1 from ${sales}
          where ${sales.customerId} = visits.customer_id and ${sales.date} < visits.last_date)
        or exists (select 1 from ${customers}
          where ${customers.id} = visits.customer_id
            and ${customers.importedLastVisitDate} < visits.last_date)),
      count(*)
    from ${visits} as visits`);
  return calculatePercent(returningCount, customerCount);
}

async function getChangePercent(database: Queryable, spans: ComparedSpans) {
  const current = await sumSales(database, isSaleInSpan(spans.current));
  const previous = await sumSales(database, isSaleInSpan(spans.previous));
  return calculatePercent(current.total - previous.total, previous.total);
}

export async function getSalesSummary(
  database: Queryable,
  period: SalesPeriod,
  comparedSpans: ComparedSpans | null,
): Promise<SalesSummary> {
  const range = getPeriodRange(period);
  const { total, saleCount } = await sumSales(database, isSaleInSpan(range));
  return {
    period,
    comparedSpans,
    total,
    saleCount,
    average: saleCount === 0 ? null : Math.round(total / saleCount),
    bars: await listBars(database, period),
    returningPercent: await getReturningPercent(database, range),
    changePercent: comparedSpans && (await getChangePercent(database, comparedSpans)),
  };
}
