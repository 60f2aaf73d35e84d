import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListCardSegment } from '@/components/common/Card';
import type { PagedItems } from '@/hooks/usePagedItems';

import { PagedList } from './PagedList';

interface GroupedListProps<Item> extends Pick<
  ComponentProps<typeof PagedList>,
  'header' | 'emptyState' | 'scrollResetKey'
> {
  query: PagedItems<Item>;
  /** Consecutive items with the same value in this field share a card. */
  groupField: keyof Item;
  renderGroupHeader: (firstItem: Item) => ReactNode;
  renderRow: (item: Item) => ReactNode;
}

/** A PagedList that shows each group of items as a card under its own header. */
export function GroupedList<Item extends { id: string }>({
  query,
  groupField,
  renderGroupHeader,
  renderRow,
  ...listProps
}: GroupedListProps<Item>) {
  const rows = useMemo(
    () =>
      query.data?.map((item, index, items) => ({
        id: item.id,
        item,
        isFirst: items[index - 1]?.[groupField] !== item[groupField],
        isLast: items[index + 1]?.[groupField] !== item[groupField],
      })),
    [query.data, groupField],
  );

  return (
    <PagedList
      {...listProps}
      query={{ ...query, data: rows }}
      getItemType={({ isFirst }) => (isFirst ? 'firstOfGroup' : 'row')}
      renderItem={({ item: { item, isFirst, isLast } }) => (
        <View className={isLast ? 'pb-3' : ''}>
          {isFirst && <View className="pb-2 pt-1">{renderGroupHeader(item)}</View>}
          <ListCardSegment isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </ListCardSegment>
        </View>
      )}
    />
  );
}
