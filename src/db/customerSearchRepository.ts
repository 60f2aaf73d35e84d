import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CustomerFilter, CustomerSort } from '@/domain/customerSearch';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';

import type { Queryable } from './database';
import { customers, customerSearch, customerTags } from './schema/customers';

const SORT_COLUMNS = {
  reading: [customers.sortKey, customers.id],
  lastVisit: [desc(customers.lastVisitDate), customers.sortKey, customers.id],
} satisfies Record<CustomerSort, unknown>;

function hasAllTags(customerIdColumn: SQLiteColumn, tagIds: string[]): SQL | undefined {
  if (tagIds.length === 0) return undefined;
  const selects = tagIds.map(
    (tagId) => sql`select customer_id from ${customerTags} where tag_id = ${tagId}`,
  );
  // The unary plus keeps the planner from driving the query by the tagged ids.
  return sql`+${customerIdColumn} in (${sql.join(selects, sql` intersect `)})`;
}

function isListed(tagIds: string[]): SQL | undefined {
  return and(eq(customers.deleted, false), hasAllTags(customers.id, tagIds));
}

function isInName(term: string): SQL {
  return sql`(instr(${customerSearch.name}, ${term}) or instr(${customerSearch.reading}, ${term}))`;
}

export function isInProfile(term: string): SQL {
  return sql`instr(${customerSearch.profile}, ${term})`;
}

export function matchesEveryTerm(terms: string[], buildCondition: (term: string) => SQL): SQL {
  return sql`(${sql.join(terms.map(buildCondition), sql` and `)})`;
}

export function selectSortedIds(database: Queryable, { tagIds, sort }: CustomerFilter) {
  return database
    .select({ id: customers.id })
    .from(customers)
    .where(isListed(tagIds))
    .orderBy(...SORT_COLUMNS[sort]);
}

/** The cross join makes SQLite scan the search text first and look up only the matches. */
function selectRankedIds(database: Queryable, { terms, tagIds, sort }: CustomerFilter) {
  return database
    .select({ id: customers.id })
    .from(customerSearch)
    .crossJoin(customers)
    .where(
      and(
        matchesEveryTerm(terms, isInProfile),
        hasAllTags(customerSearch.customerId, tagIds),
        eq(customers.id, customerSearch.customerId),
      ),
    )
    .orderBy(desc(matchesEveryTerm(terms, isInName)), ...SORT_COLUMNS[sort]);
}

export async function countCustomers(database: Queryable, tagIds: string[]): Promise<number> {
  const [row] = await database
    .select({ customerCount: count() })
    .from(customers)
    .where(isListed(tagIds));
  return row?.customerCount ?? 0;
}

/** Lists the customers whose profile has every term, with name and reading matches first. */
export async function listProfileMatchIds(
  database: Queryable,
  filter: CustomerFilter,
  offset: number,
): Promise<Page<string>> {
  const selectIds = filter.terms.length === 0 ? selectSortedIds : selectRankedIds;
  const rows = await selectIds(database, filter).limit(PAGE_QUERY_LIMIT).offset(offset);
  return buildPage(
    rows.map(({ id }) => id),
    offset,
  );
}
