import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CustomerFilter, CustomerSort } from '@/domain/customerSearch';
import { buildPage, PAGE_QUERY_LIMIT, type Page } from '@/domain/page';

import type { Queryable } from './database';
import { customers, customerSearch, customerTags } from './schema/customers';

const SAMPLE_SIZE = 200;
const FREQUENT_MATCH_RATIO = 0.15;

const SORT_COLUMNS = {
  reading: [customers.sortKey, customers.id],
  lastVisit: [desc(customers.lastVisitDate), customers.sortKey, customers.id],
} satisfies Record<CustomerSort, unknown>;

function hasAllTags(customerIdColumn: SQLiteColumn, tagIds: string[]): SQL | undefined {
  if (tagIds.length === 0) return undefined;
  const selects = tagIds.map(
    (tagId) => sql`select customer_id from ${customerTags} where tag_id = ${tagId}`,
  );
  // One tag has many customers, so the unary plus makes SQLite follow the sort order and stop early.
  // An intersection has few, which are quicker to look up and sort.
  const customerId = tagIds.length === 1 ? sql`+${customerIdColumn}` : customerIdColumn;
  return sql`${customerId} in (${sql.join(selects, sql` intersect `)})`;
}

function isListed(tagIds: string[]): SQL | undefined {
  // A deleted customer has no tags, and testing `deleted` would select the sort index.
  if (tagIds.length > 1) return hasAllTags(customers.id, tagIds);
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
function selectRankedIds(
  database: Queryable,
  { terms, tagIds, sort }: CustomerFilter,
  condition: SQL,
) {
  return database
    .select({ id: customers.id })
    .from(customerSearch)
    .crossJoin(customers)
    .where(
      and(
        condition,
        hasAllTags(customerSearch.customerId, tagIds),
        eq(customers.id, customerSearch.customerId),
      ),
    )
    .orderBy(desc(matchesEveryTerm(terms, isInName)), ...SORT_COLUMNS[sort]);
}

/** The cross join makes SQLite follow the sort order and stop as soon as it has enough matches. */
function selectFrequentIds(database: Queryable, { tagIds, sort }: CustomerFilter, condition: SQL) {
  return database
    .select({ id: customers.id })
    .from(customers)
    .crossJoin(customerSearch)
    .where(and(isListed(tagIds), eq(customerSearch.customerId, customers.id), condition))
    .orderBy(...SORT_COLUMNS[sort]);
}

/** Estimates from a sample. The answer selects a query plan and never changes a result. */
async function isFrequentMatch(database: Queryable, condition: SQL): Promise<boolean> {
  const [row] = await database.values<[number | null]>(
    sql`select avg(is_match) from (select ${condition} as is_match from ${customerSearch} limit ${SAMPLE_SIZE})`,
  );
  return (row?.[0] ?? 0) >= FREQUENT_MATCH_RATIO;
}

/** Returns the first `rowCount` matches, with name and reading matches first. */
async function listMatches(database: Queryable, filter: CustomerFilter, rowCount: number) {
  const isProfileMatch = matchesEveryTerm(filter.terms, isInProfile);
  const isNameMatch = matchesEveryTerm(filter.terms, isInName);
  const isOtherMatch = sql`(${isProfileMatch} and not ${isNameMatch})`;
  if (!(await isFrequentMatch(database, isOtherMatch))) {
    return selectRankedIds(database, filter, isProfileMatch).limit(rowCount);
  }

  // A term such as "090" matches nearly everyone, and sorting them all would take most of a frame.
  const nameRows = await selectRankedIds(database, filter, isNameMatch).limit(rowCount);
  const otherRows = await selectFrequentIds(database, filter, isOtherMatch).limit(
    rowCount - nameRows.length,
  );
  return [...nameRows, ...otherRows];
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
  const rows =
    filter.terms.length === 0
      ? await selectSortedIds(database, filter).limit(PAGE_QUERY_LIMIT).offset(offset)
      : (await listMatches(database, filter, offset + PAGE_QUERY_LIMIT)).slice(offset);
  return buildPage(
    rows.map(({ id }) => id),
    offset,
  );
}
