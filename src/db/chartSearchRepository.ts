import { inArray, sql, type SQL } from 'drizzle-orm';

import type { Chart } from '@/domain/chart';
import type { CustomerFilter } from '@/domain/customerSearch';
import { collectPage, type Page } from '@/domain/page';

import { isInProfile, matchesEveryTerm, selectSortedIds } from './customerSearchRepository';
import type { Queryable } from './database';
import { charts, chartSearch } from './schema/charts';
import { customerSearch } from './schema/customers';

// Both sizes keep a statement to a few milliseconds, so that other work interleaves on the queue.
const CUSTOMER_BATCH_SIZE = 100;
const SCAN_BATCH_SIZE = 10_000;

/** A term that fewer sampled customers have is found sooner by a sequential scan of all charts. */
const MIN_COMMON_TERM_COUNT = 10;

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Chart search was aborted');
}

function isInProfileOrChart(term: string): SQL {
  return sql`(${isInProfile(term)} or exists (
    select 1 from ${chartSearch}
    where ${chartSearch.customerId} = ${customerSearch.customerId} and instr(content, ${term})))`;
}

/** Returns the members of `customerIds` that satisfy `condition`, with their indexes. */
async function filterCustomerIds(database: Queryable, customerIds: string[], condition: SQL) {
  const rows = await database.values<[number, string]>(sql`
    select candidate.key, candidate.value from json_each(${JSON.stringify(customerIds)}) candidate
    cross join ${customerSearch} on ${customerSearch.customerId} = candidate.value
    where ${condition} order by candidate.key`);
  return rows.map(([index, item]) => ({ index, item }));
}

/** Returns the least frequent term among `sampleIds`, unless every term is common there. */
async function findRareTerm(
  database: Queryable,
  sampleIds: string[],
  terms: string[],
  signal?: AbortSignal,
) {
  let rareTerm: string | undefined;
  let minMatchCount = MIN_COMMON_TERM_COUNT;
  for (const term of terms) {
    throwIfAborted(signal);
    const matches = await filterCustomerIds(database, sampleIds, isInProfileOrChart(term));
    if (matches.length >= minMatchCount) continue;
    rareTerm = term;
    minMatchCount = matches.length;
  }
  return rareTerm;
}

/** Returns the ids of all customers who have `term` in their profile or in a chart. */
async function scanForTerm(database: Queryable, term: string, signal?: AbortSignal) {
  throwIfAborted(signal);
  const profileRows = await database.values<[string]>(
    sql`select customer_id from ${customerSearch} where ${isInProfile(term)}`,
  );
  const customerIds = new Set(profileRows.flat());
  const [[maxRowid] = [0]] = await database.values<[number]>(
    sql`select coalesce(max(rowid), 0) from ${chartSearch}`,
  );
  for (let startRowid = 0; startRowid < maxRowid; startRowid += SCAN_BATCH_SIZE) {
    throwIfAborted(signal);
    // The unary plus keeps the planner from reading the table through its customer index.
    const rows = await database.values<[string]>(sql`
      select distinct +customer_id from ${chartSearch}
      where rowid > ${startRowid} and rowid <= ${startRowid + SCAN_BATCH_SIZE}
        and instr(content, ${term})`);
    for (const [customerId] of rows) customerIds.add(customerId);
  }
  return customerIds;
}

/** Returns, in list order, a superset of the customers who have every term. */
async function listCandidateIds(database: Queryable, filter: CustomerFilter, signal?: AbortSignal) {
  const sortedIds = (await selectSortedIds(database, filter)).map(({ id }) => id);
  if (sortedIds.length <= CUSTOMER_BATCH_SIZE) return sortedIds;

  const sampleIds = sortedIds.slice(0, CUSTOMER_BATCH_SIZE);
  const rareTerm = await findRareTerm(database, sampleIds, filter.terms, signal);
  if (rareTerm === undefined) return sortedIds;

  const rareTermIds = await scanForTerm(database, rareTerm, signal);
  return sortedIds.filter((id) => rareTermIds.has(id));
}

/**
 * Lists the customers who have every term, but at least one of them only in a chart. Rejects at the
 * next batch once `signal` is aborted.
 */
export async function listChartMatchIds(
  database: Queryable,
  filter: CustomerFilter,
  offset: number,
  signal?: AbortSignal,
): Promise<Page<string>> {
  const candidateIds = await listCandidateIds(database, filter, signal);
  const isChartMatch = sql`not ${matchesEveryTerm(filter.terms, isInProfile)}
    and ${matchesEveryTerm(filter.terms, isInProfileOrChart)}`;

  return collectPage(offset, CUSTOMER_BATCH_SIZE, async (startIndex) => {
    throwIfAborted(signal);
    const endIndex = startIndex + CUSTOMER_BATCH_SIZE;
    const batchIds = candidateIds.slice(startIndex, endIndex);
    return {
      matches: await filterCustomerIds(database, batchIds, isChartMatch),
      isLastBatch: endIndex >= candidateIds.length,
    };
  });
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
