import { useEffect, useState } from 'react';

import type { CustomerSort } from '@/domain/customerSearch';
import { parseSearchTerms } from '@/domain/search';
import { useSearchCustomersInfiniteQuery } from '@/store/api/customerApi';

import { usePagedItems } from './usePagedItems';

interface CustomerSearchOptions {
  text: string;
  tagIds?: string[];
  sort?: CustomerSort;
}

/**
 * Lists customers page by page: name and reading matches, other profile matches, then chart matches.
 * `data` keeps the previous rows until a changed search has a row or has ended.
 */
export function useCustomerSearch({ text, tagIds = [], sort = 'reading' }: CustomerSearchOptions) {
  const query = useSearchCustomersInfiniteQuery({ terms: parseSearchTerms(text), tagIds, sort });
  const { isFetching, error, fetchNextPage } = query;
  const pages = query.data?.pages;
  const nextCursor = pages?.at(-1)?.nextCursor;
  const isSearchingCharts = nextCursor?.source === 'charts' && nextCursor.offset === 0;

  useEffect(() => {
    if (isSearchingCharts && !isFetching && !error) void fetchNextPage();
  }, [isSearchingCharts, isFetching, error, fetchNextPage, pages]);

  // Otherwise a list of chart matches would blink empty at every keystroke.
  const pagedItems = usePagedItems(query);
  const [shownItems, setShownItems] = useState(pagedItems.data);
  const isAwaitingFirstRow = isSearchingCharts && pagedItems.data?.length === 0;
  if (!isAwaitingFirstRow && shownItems !== pagedItems.data) setShownItems(pagedItems.data);

  return {
    ...pagedItems,
    data: shownItems,
    /** While true, an empty `data` does not yet mean that nobody matches. */
    isSearchingCharts,
  };
}
