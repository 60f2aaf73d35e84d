import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/common/QueryState';
import type { DateRange } from '@/domain/date';
import type { CustomerBreakdown, ItemBreakdown, PayMethodBreakdown } from '@/domain/salesReport';
import { routes } from '@/navigation/routes';
import {
  useGetCustomerBreakdownQuery,
  useGetItemBreakdownQuery,
  useGetPayMethodBreakdownQuery,
} from '@/store/api/salesReportApi';

import { BreakdownTable } from './BreakdownTable';

export function PayMethodBreakdownView({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const breakdownQuery = useGetPayMethodBreakdownQuery(range);

  function renderTable({ payMethods, total }: PayMethodBreakdown) {
    const rows = payMethods.map((row) => ({
      key: row.payMethod,
      label: t(`sale.payMethods.${row.payMethod}`),
      detail: t('sale.count', { count: row.saleCount }),
      total: row.total,
    }));
    return <BreakdownTable rows={rows} total={total} />;
  }

  return <QueryState query={breakdownQuery}>{renderTable}</QueryState>;
}

export function ItemBreakdownView({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const breakdownQuery = useGetItemBreakdownQuery(range);

  function renderTable({ top, otherTotal, discountTotal, total }: ItemBreakdown) {
    const itemRows = top.map((item) => ({
      key: `item ${item.key}`,
      label: item.name,
      detail: t('sale.breakdown.quantity', { count: item.quantity }),
      total: item.total,
    }));
    const remainderRows = [
      { key: 'other', label: t('sale.breakdown.otherItems'), total: otherTotal },
      { key: 'discounts', label: t('sale.breakdown.discounts'), total: discountTotal },
    ]
      .filter((row) => row.total !== 0)
      .map((row) => ({ ...row, isRemainder: true }));
    return <BreakdownTable rows={[...itemRows, ...remainderRows]} total={total} />;
  }

  return <QueryState query={breakdownQuery}>{renderTable}</QueryState>;
}

export function CustomerBreakdownView({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const breakdownQuery = useGetCustomerBreakdownQuery(range);

  function renderTable({ top, other, walkIns, total }: CustomerBreakdown) {
    const rows = [
      ...top.map(({ customerId, name, ...totals }) => ({
        key: customerId,
        label: name,
        onPress: () => router.navigate(routes.customer(customerId)),
        ...totals,
      })),
      { key: 'other', label: t('sale.breakdown.otherCustomers'), isRemainder: true, ...other },
      { key: 'walkIns', label: t('sale.walkIn'), isRemainder: true, ...walkIns },
    ]
      .filter((row) => row.saleCount > 0)
      .map((row) => ({ ...row, detail: t('sale.count', { count: row.saleCount }) }));
    return <BreakdownTable rows={rows} total={total} />;
  }

  return <QueryState query={breakdownQuery}>{renderTable}</QueryState>;
}
