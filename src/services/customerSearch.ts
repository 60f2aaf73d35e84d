import { listChartMatchIds, listNewestMatchingCharts } from '@/db/chartSearchRepository';
import { listCustomersInOrder } from '@/db/customerRepository';
import { listProfileMatchIds } from '@/db/customerSearchRepository';
import type { Queryable } from '@/db/database';
import { loadSearchLabels } from '@/db/searchLabelRepository';
import {
  findProfileMatch,
  findTermMissingFromProfile,
  type CustomerFilter,
  type CustomerListItem,
  type SearchMatch,
} from '@/domain/customerSearch';
import type { Page } from '@/domain/page';
import { containsTerm } from '@/domain/search';
import { listChartTexts } from '@/domain/searchText';

/** The pages of profile matches come first; the slower chart matches follow the last of them. */
export interface SearchCursor {
  source: 'profiles' | 'charts';
  offset: number;
}

export type SearchPage = Page<CustomerListItem, SearchCursor>;

export const FIRST_SEARCH_CURSOR: SearchCursor = { source: 'profiles', offset: 0 };

async function searchProfiles(
  database: Queryable,
  filter: CustomerFilter,
  offset: number,
): Promise<SearchPage> {
  const { items: ids, nextCursor } = await listProfileMatchIds(database, filter, offset);
  const labels = await loadSearchLabels(database);
  const items = (await listCustomersInOrder(database, ids)).map((customer) => ({
    ...customer,
    match: findProfileMatch(customer, filter.terms, labels),
  }));
  if (nextCursor !== null) return { items, nextCursor: { source: 'profiles', offset: nextCursor } };
  return { items, nextCursor: filter.terms.length > 0 ? { source: 'charts', offset: 0 } : null };
}

async function searchCharts(
  database: Queryable,
  filter: CustomerFilter,
  offset: number,
  signal?: AbortSignal,
): Promise<SearchPage> {
  const { items: ids, nextCursor } = await listChartMatchIds(database, filter, offset, signal);
  const customers = await listCustomersInOrder(database, ids);
  const labels = await loadSearchLabels(database);
  const requests = customers.map((customer) => ({
    customerId: customer.id,
    term: findTermMissingFromProfile(customer, filter.terms, labels),
  }));
  const charts = await listNewestMatchingCharts(database, requests);

  function findChartMatch(customerId: string): SearchMatch | null {
    const term = requests.find((request) => request.customerId === customerId)?.term;
    const chart = charts.find((candidate) => candidate.customerId === customerId);
    if (term === undefined || !chart) return null;
    const text = listChartTexts(chart).find((chartText) => containsTerm(chartText, term));
    return text === undefined ? null : { source: 'chart', date: chart.date, text, term };
  }

  return {
    items: customers.map((customer) => ({ ...customer, match: findChartMatch(customer.id) })),
    nextCursor: nextCursor === null ? null : { source: 'charts', offset: nextCursor },
  };
}

/** Returns the page at `cursor`. Aborting `signal` stops a chart scan and rejects. */
export function searchCustomers(
  database: Queryable,
  filter: CustomerFilter,
  { source, offset }: SearchCursor = FIRST_SEARCH_CURSOR,
  signal?: AbortSignal,
): Promise<SearchPage> {
  return source === 'profiles'
    ? searchProfiles(database, filter, offset)
    : searchCharts(database, filter, offset, signal);
}
