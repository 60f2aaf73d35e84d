import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { Sheet } from '@/components/common/Sheet';
import { getPeriodRange, type SalesPeriod } from '@/domain/salesPeriod';
import type { SalesBreakdown } from '@/domain/salesReport';
import { routes } from '@/navigation/routes';
import { useGetSalesBreakdownQuery } from '@/store/api/salesReportApi';

import { BreakdownGroup, type BreakdownRow } from './BreakdownGroup';
import { usePeriodLabels } from './usePeriodLabels';

interface BreakdownGroupsProps {
  breakdown: SalesBreakdown;
  onOpenCustomer: (customerId: string) => void;
}

function BreakdownGroups({ breakdown, onOpenCustomer }: BreakdownGroupsProps) {
  const { t } = useTranslation();
  const { total, payMethods, items, customers } = breakdown;

  const payMethodRows: BreakdownRow[] = payMethods.map((row) => ({
    key: row.payMethod,
    label: t(`sale.payMethods.${row.payMethod}`),
    detail: t('sale.count', { count: row.saleCount }),
    total: row.total,
  }));

  const itemRows: BreakdownRow[] = [
    ...items.top.map((item) => ({
      key: item.key,
      label: item.name,
      detail: t('sale.breakdown.quantity', { count: item.quantity }),
      total: item.total,
    })),
    ...[
      { key: 'remainder:other', label: t('sale.breakdown.otherItems'), total: items.otherTotal },
      {
        key: 'remainder:discount',
        label: t('sale.breakdown.discounts'),
        total: items.discountTotal,
      },
    ]
      .filter((row) => row.total !== 0)
      .map((row) => ({ ...row, isRemainder: true })),
  ];

  const customerRows: BreakdownRow[] = [
    ...customers.top.map(({ customerId, name, ...totals }) => ({
      key: customerId,
      label: name,
      onPress: () => onOpenCustomer(customerId),
      ...totals,
    })),
    {
      key: 'other',
      label: t('sale.breakdown.otherCustomers'),
      isRemainder: true,
      ...customers.other,
    },
    { key: 'walkIns', label: t('sale.walkIn'), isRemainder: true, ...customers.walkIns },
  ]
    .filter((row) => row.saleCount > 0)
    .map((row) => ({ ...row, detail: t('sale.count', { count: row.saleCount }) }));

  return (
    <View className="gap-3">
      <BreakdownGroup title={t('sale.breakdown.byPayMethod')} rows={payMethodRows} total={total} />
      <BreakdownGroup title={t('sale.breakdown.byItem')} rows={itemRows} total={total} />
      <BreakdownGroup title={t('sale.breakdown.byCustomer')} rows={customerRows} total={total} />
    </View>
  );
}

export function BreakdownSheet({ period, onClose }: { period: SalesPeriod; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodLabels();
  const breakdownQuery = useGetSalesBreakdownQuery(getPeriodRange(period));

  function openCustomer(customerId: string) {
    onClose();
    router.push(routes.customer(customerId));
  }

  return (
    <Sheet
      title={t('sale.breakdown.titleWithPeriod', { period: formatPeriod(period) })}
      onClose={onClose}
      isFullHeight
    >
      <QueryState query={breakdownQuery}>
        {(breakdown) =>
          breakdown.payMethods.length === 0 ? (
            <EmptyState
              icon="chart-donut"
              title={t(`sale.empty.title.${period.unit}`)}
              message={t('sale.breakdown.empty')}
            />
          ) : (
            <BreakdownGroups breakdown={breakdown} onOpenCustomer={openCustomer} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
