import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '@/domain/date';
import { PAGE_QUERY_LIMIT, PAGE_SIZE } from '@/domain/page';
import type { SaleListCursor, SaleListPage } from '@/domain/salesReport';

import type { Queryable } from './database';
import { attachSaleLines } from './saleRepository';
import { isSaleInSpan, salesTotalColumns } from './salesSummaryRepository';
import { customers } from './schema/customers';
import { sales } from './schema/sales';

async function getDateTotals(database: Queryable, dates: LocalDate[]) {
  const rows = await database
    .select({ date: sales.date, total: salesTotalColumns.total })
    .from(sales)
    .where(inArray(sales.date, [...new Set(dates)]))
    .groupBy(sales.date);
  return new Map(rows.map(({ date, total }) => [date, total]));
}

/** Returns the sales in `range` that follow `cursor`, newest first. */
export async function listSales(
  database: Queryable,
  range: DateRange,
  cursor: SaleListCursor | null,
): Promise<SaleListPage> {
  const rows = await database
    .select({ ...getTableColumns(sales), customerName: customers.name })
    .from(sales)
    .leftJoin(customers, eq(customers.id, sales.customerId))
    .where(
      and(
        isSaleInSpan({ startDate: range.startDate, endDate: cursor?.date ?? range.endDate }),
        cursor
          ? sql`(${sales.date}, ${sales.time}, ${sales.id}) < (${cursor.date}, ${cursor.time}, ${cursor.id})`
          : undefined,
      ),
    )
    .orderBy(desc(sales.date), desc(sales.time), desc(sales.id))
    .limit(PAGE_QUERY_LIMIT);

  const pageSales = await attachSaleLines(database, rows.slice(0, PAGE_SIZE));
  const dateTotals = await getDateTotals(
    database,
    pageSales.map(({ date }) => date),
  );
  const lastSale = rows.length > PAGE_SIZE ? pageSales.at(-1) : undefined;
  return {
    items: pageSales.map((sale) => ({ ...sale, dateTotal: dateTotals.get(sale.date) ?? 0 })),
    nextCursor: lastSale ? { date: lastSale.date, time: lastSale.time, id: lastSale.id } : null,
  };
}
