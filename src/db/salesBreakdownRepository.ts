import { and, desc, eq, isNotNull, isNull, max, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/date';
import type { CustomerBreakdown, ItemBreakdown, PayMethodBreakdown } from '@/domain/salesReport';

import type { Queryable } from './database';
import { isSaleInSpan, salesTotalColumns, sumSales } from './salesSummaryRepository';
import { customers } from './schema/customers';
import { saleLines, sales } from './schema/sales';

const TOP_ITEM_COUNT = 20;
const TOP_CUSTOMER_COUNT = 10;

function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

export async function getPayMethodBreakdown(
  database: Queryable,
  range: DateRange,
): Promise<PayMethodBreakdown> {
  const payMethods = await database
    .select({ payMethod: sales.payMethod, ...salesTotalColumns })
    .from(sales)
    .where(isSaleInSpan(range))
    .groupBy(sales.payMethod)
    .orderBy(desc(salesTotalColumns.total));
  return { total: sumBy(payMethods, (row) => row.total), payMethods };
}

/** Groups lines by product, and free-text lines by name. */
export async function getItemBreakdown(
  database: Queryable,
  range: DateRange,
): Promise<ItemBreakdown> {
  const period = await sumSales(database, isSaleInSpan(range));
  const key = sql<string>`coalesce(${saleLines.productId}, ${saleLines.nameSnapshot})`;
  const total = sql<number>`sum(${saleLines.unitPrice} * ${saleLines.qty})`;
  const rows = await database
    .select({
      key,
      total,
      quantity: sql<number>`sum(${saleLines.qty})`,
      // With max(), SQLite reads `name` from the latest sale, so a renamed product has its new name.
      lastDate: max(sales.date),
      name: saleLines.nameSnapshot,
      allItemsTotal: sql<number>`sum(${total}) over ()`,
    })
    .from(sales)
    .innerJoin(saleLines, eq(saleLines.saleId, sales.id))
    .where(isSaleInSpan(range))
    .groupBy(key)
    .orderBy(desc(total), saleLines.nameSnapshot)
    .limit(TOP_ITEM_COUNT);

  const subtotal = rows[0]?.allItemsTotal ?? 0;
  return {
    total: period.total,
    top: rows.map(({ lastDate, allItemsTotal, ...item }) => item),
    otherTotal: subtotal - sumBy(rows, (row) => row.total),
    discountTotal: period.total - subtotal,
  };
}

export async function getCustomerBreakdown(
  database: Queryable,
  range: DateRange,
): Promise<CustomerBreakdown> {
  const period = await sumSales(database, isSaleInSpan(range));
  const totals = database
    .select({
      customerId: sales.customerId,
      total: salesTotalColumns.total.as('customer_total'),
      saleCount: salesTotalColumns.saleCount.as('sale_count'),
    })
    .from(sales)
    .where(and(isSaleInSpan(range), isNotNull(sales.customerId)))
    .groupBy(sales.customerId)
    .as('totals');
  const top = await database
    .select({
      customerId: customers.id,
      name: customers.name,
      total: totals.total,
      saleCount: totals.saleCount,
    })
    .from(totals)
    // A cross join fixes the join order, so that only the period's customers are read.
    .crossJoin(customers)
    .where(and(eq(customers.id, totals.customerId), eq(customers.deleted, false)))
    .orderBy(desc(totals.total), customers.sortKey)
    .limit(TOP_CUSTOMER_COUNT);
  const walkIns = await sumSales(database, and(isSaleInSpan(range), isNull(sales.customerId)));

  const listed = [...top, walkIns];
  const other = {
    total: period.total - sumBy(listed, (row) => row.total),
    saleCount: period.saleCount - sumBy(listed, (row) => row.saleCount),
  };
  return { total: period.total, top, other, walkIns };
}
