import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import type { LocalDate } from '@/domain/date';
import { formatYen } from '@/domain/money';
import { PAY_METHODS, type PayMethod } from '@/domain/sale';
import { useGetPayMethodBreakdownQuery } from '@/store/api/salesReportApi';

/** A day's total by payment method. Cash appears even at ¥0, for the count of the drawer. */
export function PayMethodTotals({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { currentData } = useGetPayMethodBreakdownQuery({ startDate: date, endDate: date });

  function renderTotal(payMethod: PayMethod) {
    const total = currentData?.payMethods.find((row) => row.payMethod === payMethod)?.total;
    if (total === undefined && payMethod !== 'cash') return null;
    return (
      <Text key={payMethod} variant="secondary" color="muted">
        {t(`sale.payMethods.${payMethod}`)}{' '}
        <Text variant="secondary" isBold>
          {formatYen(total ?? 0)}
        </Text>
      </Text>
    );
  }

  return (
    <View className="min-h-5 flex-row flex-wrap gap-x-4 px-1">
      {currentData && PAY_METHODS.map(renderTotal)}
    </View>
  );
}
