import { and, count, desc, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';

import type { Chart } from '@/domain/chart';
import type { CustomerFilter, CustomerSort } from '@/domain/customerSearch';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';

import type { Queryable } from './database';
import { charts, chartSearch } from './schema/charts';
import { customers, customerSearch, customerTags } from './schema/customers';

/** Keeps each statement of a chart scan to a few milliseconds of the shared queue. */
const SCAN_BATCH_SIZE = 10_000;

const SORT_COLUMNS = {
  reading: [customers.sortKey, customers.id],
  lastVisit: [desc(customers.lastVisitDate), customers.sortKey, customers.id],
} satisfies Record<CustomerSort, unknown>;

function hasAllTags(tagIds: string[]): SQL | undefined {
  if (tagIds.length === 0) return undefined;
  const selects = tagIds.map(
    (tagId) => sql`select customer_id from ${customerTags} where tag_id = ${tagId}`,
  );
  // The unary plus keeps the planner from driving the query by the tagged ids.
  return sql`+${customers.id} in (${sql.join(selects, sql` intersect `)})`;
}

function isInProfile(term: string): SQL {
  return sql`instr(${customerSearch.profile}, ${term})`;
}

function isInName(term: string): SQL {
  return sql`(instr(${customerSearch.name}, ${term}) or instr(${customerSearch.reading}, ${term}))`;
}

function matchesAll(conditions: SQL[]): SQL {
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** The cross join makes SQLite scan the search text first and look up only the matches. */
function selectSearchedIds(database: Queryable, tagIds: string[], condition: SQL | undefined) {
  return database
    .select({ id: customers.id })
    .from(customerSearch)
    .crossJoin(customers)
    .where(and(condition, eq(customers.id, customerSearch.customerId), hasAllTags(tagIds)));
}

function buildIdPage(rows: { id: string }[], offset: number): Page<string> {
  return buildPage(
    rows.map(({ id }) => id),
    offset,
  );
}

export async function countCustomers(database: Queryable, tagIds: string[]): Promise<number> {
  const [row] = await database
    .select({ customerCount: count() })
    .from(customers)
    .where(and(eq(customers.deleted, false), hasAllTags(tagIds)));
  return row?.customerCount ?? 0;
}

/** Lists the customers whose profile has every term, with name and reading matches first. */
export async function listProfileMatchIds(
  database: Queryable,
  { terms, tagIds, sort }: CustomerFilter,
  offset: number,
): Promise<Page<string>> {
  const query =
    terms.length === 0
      ? database
          .select({ id: customers.id })
          .from(customers)
          .where(and(eq(customers.deleted, false), hasAllTags(tagIds)))
          .orderBy(...SORT_COLUMNS[sort])
      : selectSearchedIds(database, tagIds, matchesAll(terms.map(isInProfile))).orderBy(
          desc(matchesAll(terms.map(isInName))),
          ...SORT_COLUMNS[sort],
        );
  return buildIdPage(await query.limit(PAGE_QUERY_LIMIT).offset(offset), offset);
}

/** Returns the ids of the customers who have `term` in a chart. Throws once `signal` is aborted. */
async function scanCharts(database: Queryable, term: string, signal?: AbortSignal) {
  const [[maxRowid] = [0]] = await database.values<[number]>(
    sql`select coalesce(max(rowid), 0) from ${chartSearch}`,
  );
  const customerIds = new Set<string>();
  for (let startRowid = 0; startRowid < maxRowid; startRowid += SCAN_BATCH_SIZE) {
    if (signal?.aborted) throw new Error(`Chart scan was aborted at rowid ${startRowid}`);
    const rows = await database.values<[string]>(sql`
      select distinct +customer_id from ${chartSearch}
      where rowid > ${startRowid} and rowid <= ${startRowid + SCAN_BATCH_SIZE}
        and instr(content, ${term})`);
    for (const [customerId] of rows) customerIds.add(customerId);
  }
  return [...customerIds];
}

/** Lists the customers who have every term, but at least one of them only in a chart. */
export async function listChartMatchIds(
  database: Queryable,
  { terms, tagIds, sort }: CustomerFilter,
  offset: number,
  signal?: AbortSignal,
): Promise<Page<string>> {
  const termConditions: (SQL | undefined)[] = [];
  for (const term of terms) {
    const idsJson = JSON.stringify(await scanCharts(database, term, signal));
    const isInChart = sql`+${customerSearch.customerId} in (select value from json_each(${idsJson}))`;
    termConditions.push(or(isInProfile(term), isInChart));
  }
  const condition = and(not(matchesAll(terms.map(isInProfile))), ...termConditions);
  const rows = await selectSearchedIds(database, tagIds, condition)
    .orderBy(...SORT_COLUMNS[sort])
    .limit(PAGE_QUERY_LIMIT)
    .offset(offset);
  return buildIdPage(rows, offset);
}

/** Returns each customer's newest chart that contains the term requested for that customer. */
export function listNewestMatchingCharts(
  database: Queryable,
  requests: { customerId: string; term: string | undefined }[],
): Promise<Pick<Chart, 'customerId' | 'date' | 'fields' | 'body'>[]> {
  const newestChartIds = sql`(
    select (
      select chart.id from ${charts} chart cross join ${chartSearch} search
      where chart.customer_id = request.value ->> 'customerId' and search.chart_id = chart.id
        and instr(search.content, request.value ->> 'term')
      order by chart.date desc, chart.created_at desc limit 1
    ) from json_each(${JSON.stringify(requests)}) request
  )`;
  const { customerId, date, fields, body } = charts;
  return database
    .select({ customerId, date, fields, body })
    .from(charts)
    .where(inArray(charts.id, newestChartIds));
}
