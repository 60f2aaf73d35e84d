import { useEffect, useMemo } from 'react';

import type { CustomerSort } from '@/domain/customerSearch';
import { parseSearchTerms } from '@/domain/search';
import { useSearchCustomersInfiniteQuery } from '@/store/api/customerApi';

interface CustomerSearchOptions {
  text: string;
  tagIds?: string[];
  sort?: CustomerSort;
}

/**
 * Lists customers page by page: name and reading matches, other profile matches, then chart matches.
 * `data` keeps the previous rows until the first page of a changed search arrives.
 */
export function useCustomerSearch({ text, tagIds = [], sort = 'reading' }: CustomerSearchOptions) {
  const query = useSearchCustomersInfiniteQuery({ terms: parseSearchTerms(text), tagIds, sort });
  const { error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  const nextCursor = pages?.at(-1)?.nextCursor;
  const isSearchingCharts = nextCursor?.source === 'charts' && nextCursor.offset === 0;
  const canFetchNextPage = hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (isSearchingCharts && canFetchNextPage) void fetchNextPage();
  }, [isSearchingCharts, canFetchNextPage, fetchNextPage, pages]);

  return {
    data,
    error,
    refetch,
    /** While true, an empty `data` does not yet mean that nobody matches. */
    isSearchingCharts,
    hasNextPage: Boolean(nextCursor),
    fetchNextPage: () => {
      if (canFetchNextPage) void fetchNextPage();
    },
  };
}
