import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCardSegment } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { SectionTitle } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useContentPadding } from '@/components/layout/Screen';
import { formatYen } from '@/domain/money';
import { getPeriodRange, type SalesPeriod } from '@/domain/salesPeriod';
import type { SaleListItem } from '@/domain/salesReport';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useListSalesInfiniteQuery } from '@/store/api/salesReportApi';

import { SaleRow } from './SaleRow';

interface Row {
  sale: SaleListItem;
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

function toRows(sales: SaleListItem[]): Row[] {
  return sales.map((sale, index) => ({
    sale,
    isFirstOfDate: sales[index - 1]?.date !== sale.date,
    isLastOfDate: sales[index + 1]?.date !== sale.date,
  }));
}

function DateHeader({ sale }: { sale: SaleListItem }) {
  const { formatWeekdayDate } = useFormatDate();
  return (
    <View className="flex-row flex-wrap justify-between pb-2 pt-4">
      <SectionTitle title={formatWeekdayDate(sale.date)} />
      <Text variant="secondary" color="muted" className="px-4">
        {formatYen(sale.dateTotal)}
      </Text>
    </View>
  );
}

function renderRow({ item }: { item: Row }) {
  return (
    <>
      {item.isFirstOfDate && <DateHeader sale={item.sale} />}
      <ListCardSegment isFirst={item.isFirstOfDate} isLast={item.isLastOfDate}>
        <SaleRow sale={item.sale} />
      </ListCardSegment>
    </>
  );
}

interface SaleListProps {
  period: SalesPeriod;
  header: ReactElement;
  onAddSale: () => void;
}

export function SaleList({ period, header, onAddSale }: SaleListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const salesQuery = useListSalesInfiniteQuery(getPeriodRange(period));
  const { data, hasNextPage, fetchNextPage } = salesQuery;
  const rows = useMemo(() => toRows(data?.pages.flatMap((page) => page.items) ?? []), [data]);

  const emptyState = (
    <EmptyState
      isCompact
      icon="cash-register"
      title={t(`sale.empty.title.${period.unit}`)}
      message={t('sale.empty.message')}
    >
      <Button variant="secondary" icon="plus" label={t('sale.empty.action')} onPress={onAddSale} />
    </EmptyState>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.sale.id}
      getItemType={(row) => (row.isFirstOfDate ? 'firstOfDate' : 'sale')}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pt-3">
          <QueryState query={salesQuery}>{() => rows.length === 0 && emptyState}</QueryState>
        </View>
      }
      onEndReached={() => hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}
