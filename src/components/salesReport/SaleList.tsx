import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { SectionTitle } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { GroupedList } from '@/components/layout/GroupedList';
import { formatYen } from '@/domain/money';
import { getPeriodRange, type SalesPeriod } from '@/domain/salesPeriod';
import type { SaleListItem } from '@/domain/salesReport';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListSalesInfiniteQuery } from '@/store/api/salesReportApi';

import { PayMethodTotals } from './PayMethodTotals';
import { SaleRow } from './SaleRow';

function DateHeader({ sale }: { sale: SaleListItem }) {
  const { formatWeekdayDate } = useFormatDate();
  return (
    <View className="flex-row flex-wrap justify-between">
      <SectionTitle title={formatWeekdayDate(sale.date)} />
      <Text variant="secondary" color="muted" className="px-4">
        {formatYen(sale.dateTotal)}
      </Text>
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
    <GroupedList
      query={sales}
      groupField="date"
      renderGroupHeader={(sale) =>
        period.unit === 'day' ? <PayMethodTotals date={sale.date} /> : <DateHeader sale={sale} />
      }
      renderRow={(sale) => <SaleRow sale={sale} />}
      header={<View className="pb-3">{header}</View>}
      emptyState={emptyState}
      scrollResetKey={period.unit}
    />
  );
}
