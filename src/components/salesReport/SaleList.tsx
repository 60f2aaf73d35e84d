import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCardSegment } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionTitle } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { PagedList } from '@/components/layout/PagedList';
import { formatYen } from '@/domain/money';
import { getPeriodRange, type SalesPeriod } from '@/domain/salesPeriod';
import type { SaleListItem } from '@/domain/salesReport';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListSalesInfiniteQuery } from '@/store/api/salesReportApi';

import { SaleRow } from './SaleRow';

interface Row extends SaleListItem {
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

function toRows(sales: SaleListItem[]): Row[] {
  return sales.map((sale, index) => ({
    ...sale,
    isFirstOfDate: sales[index - 1]?.date !== sale.date,
    isLastOfDate: sales[index + 1]?.date !== sale.date,
  }));
}

function DateHeader({ sale }: { sale: SaleListItem }) {
  const { formatWeekdayDate } = useFormatDate();
  return (
    <View className="flex-row flex-wrap justify-between pb-2 pt-1">
      <SectionTitle title={formatWeekdayDate(sale.date)} />
      <Text variant="secondary" color="muted" className="px-4">
        {formatYen(sale.dateTotal)}
      </Text>
    </View>
  );
}

function renderRow({ item }: { item: Row }) {
  return (
    <View className={item.isLastOfDate ? 'pb-3' : ''}>
      {item.isFirstOfDate && <DateHeader sale={item} />}
      <ListCardSegment isFirst={item.isFirstOfDate} isLast={item.isLastOfDate}>
        <SaleRow sale={item} />
      </ListCardSegment>
    </View>
  );
}

interface SaleListProps {
  period: SalesPeriod;
  header: ReactElement;
  onAddSale: () => void;
}

export function SaleList({ period, header, onAddSale }: SaleListProps) {
  const { t } = useTranslation();
  const sales = usePagedItems(useListSalesInfiniteQuery(getPeriodRange(period)));
  const rows = useMemo(() => sales.data && toRows(sales.data), [sales.data]);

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
    <PagedList
      query={{ ...sales, data: rows }}
      renderItem={renderRow}
      getItemType={(row) => (row.isFirstOfDate ? 'firstOfDate' : 'sale')}
      header={<View className="pb-3">{header}</View>}
      emptyState={emptyState}
      scrollResetKey={period.unit}
    />
  );
}
