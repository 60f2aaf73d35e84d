import { useMemo } from 'react';

import type { Page } from '@/domain/page';

interface InfiniteQuery<Item> {
  data?: { pages: Page<Item, unknown>[] };
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
}

export interface PagedItems<Item> {
  /** The items of every loaded page; undefined until the first one arrives. */
  data: Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  hasNextPage: boolean;
  fetchNextPage: () => void;
}

export function usePagedItems<Item>(query: InfiniteQuery<Item>): PagedItems<Item> {
  const { error, isFetching, refetch } = query;
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const hasNextPage = (pages?.at(-1)?.nextCursor ?? null) !== null;

  function fetchNextPage() {
    if (hasNextPage && !isFetching) query.fetchNextPage();
  }

  return { data, error, refetch, hasNextPage, fetchNextPage };
}

/** Returns the number of loaded items, followed by "+" while more may follow. */
export function formatLoadedCount({ data = [], hasNextPage }: PagedItems<unknown>): string {
  return `${data.length}${hasNextPage && data.length > 0 ? '+' : ''}`;
}
