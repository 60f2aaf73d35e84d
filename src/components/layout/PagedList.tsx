import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { QueryState } from '@/components/common/QueryState';
import type { PagedItems } from '@/hooks/usePagedItems';

import { useContentPadding } from './Screen';

const NO_ITEMS: never[] = [];

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'onScroll'
> {
  /** Without a query the list shows `emptyState`. */
  query: PagedItems<Item> | undefined;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement | null;
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
}

/** A screen's virtualized list, which loads pages as it scrolls and shows the query's states. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  footer,
  emptyState,
  scrollResetKey,
  ...listProps
}: PagedListProps<Item>) {
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={query?.data && !query.error ? query.data : NO_ITEMS}
      keyExtractor={({ id }) => id}
      onEndReached={query?.fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        query ? <QueryState query={query}>{() => emptyState}</QueryState> : emptyState
      }
    />
  );
}
