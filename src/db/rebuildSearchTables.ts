import { and, count, eq, gt, sql } from 'drizzle-orm';

import { buildChartSearchRow } from '@/domain/searchText';

import { insertCustomerSearchRows, listCustomersByIds } from './customerRepository';
import type { Queryable, Transaction } from './database';
import { insertRows } from './insertRows';
import { charts, chartSearch } from './schema/charts';
import { customers, customerSearch } from './schema/customers';

const PAGE_SIZE = 500;
const rowid = sql<number>`rowid`;

export async function countSearchableRows(database: Queryable): Promise<number> {
  const [customerTotal] = await database
    .select({ rowCount: count() })
    .from(customers)
    .where(eq(customers.deleted, false));
  const [chartTotal] = await database.select({ rowCount: count() }).from(charts);
  return (customerTotal?.rowCount ?? 0) + (chartTotal?.rowCount ?? 0);
}

/** Each returns the page of source rows after `previousRowid`, having indexed them. */
type IndexPage = (transaction: Transaction, previousRowid: number) => Promise<{ rowid: number }[]>;

const indexCustomerPage: IndexPage = async (transaction, previousRowid) => {
  const page = await transaction
    .select({ rowid, id: customers.id })
    .from(customers)
    // An equality on `deleted` would select an index that is not in rowid order.
    .where(and(gt(rowid, previousRowid), sql`not ${customers.deleted}`))
    .orderBy(rowid)
    .limit(PAGE_SIZE);
  const records = await listCustomersByIds(
    transaction,
    page.map(({ id }) => id),
  );
  await insertCustomerSearchRows(transaction, records);
  return page;
};

const indexChartPage: IndexPage = async (transaction, previousRowid) => {
  const { id, customerId, fields, body } = charts;
  const page = await transaction
    .select({ rowid, id, customerId, fields, body })
    .from(charts)
    .where(gt(rowid, previousRowid))
    .orderBy(rowid)
    .limit(PAGE_SIZE);
  await insertRows(transaction, chartSearch, page.map(buildChartSearchRow));
  return page;
};

/** Derives both search tables from their sources, a page at a time. */
export async function rebuildSearchTables(
  transaction: Transaction,
  onPageIndexed: (rowCount: number) => void,
): Promise<void> {
  await transaction.delete(customerSearch);
  await transaction.delete(chartSearch);
  for (const indexPage of [indexCustomerPage, indexChartPage]) {
    let previousRowid: number | undefined = 0;
    while (previousRowid !== undefined) {
      const page = await indexPage(transaction, previousRowid);
      onPageIndexed(page.length);
      previousRowid = page.at(-1)?.rowid;
    }
  }
}
