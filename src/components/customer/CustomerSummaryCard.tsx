import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { StatRow } from '@/components/common/StatRow';
import { Text } from '@/components/common/Text';
import type { Customer } from '@/domain/customer';
import type { CustomerOverview } from '@/domain/customerHistory';
import { formatYen } from '@/domain/money';
import { formatTime } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useFormatDuration } from '@/hooks/useFormatDuration';
import { routes } from '@/navigation/routes';
import { useGetCustomerStatsQuery } from '@/store/api/customerApi';

import { CustomerActions } from './CustomerActions';
import { CustomerIdentity } from './CustomerIdentity';

const NO_VALUE = '–';

function CustomerStatRow({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const formatDuration = useFormatDuration();
  const { data: stats } = useGetCustomerStatsQuery(customerId);
  const intervalDays = stats?.medianVisitIntervalDays;
  const noShowStats = stats?.noShowCount
    ? [{ label: t('customer.stats.noShows'), value: String(stats.noShowCount) }]
    : [];
  return (
    <StatRow
      stats={[
        {
          label: t('customer.stats.totalSpend'),
          value: stats ? formatYen(stats.totalSpend) : NO_VALUE,
        },
        { label: t('customer.stats.visits'), value: String(stats?.visitCount ?? NO_VALUE) },
        {
          label: t('customer.stats.usualInterval'),
          value: intervalDays ? formatDuration(intervalDays) : NO_VALUE,
        },
        ...noShowStats,
      ]}
    />
  );
}

interface CustomerSummaryCardProps {
  customer: Customer;
  nextReservation: CustomerOverview['nextReservation'];
}

export function CustomerSummaryCard({ customer, nextReservation }: CustomerSummaryCardProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  return (
    <Card className="gap-3.5">
      <CustomerIdentity customer={customer} />
      <CustomerActions customer={customer} variant="profile" />
      <CustomerStatRow customerId={customer.id} />
      {nextReservation && (
        <View className="-mb-4 border-t border-border">
          <ListRow
            title={t('customer.detail.nextReservation')}
            titleColor="muted"
            trailing={
              <Text isBold className="shrink text-right">
                {formatWeekdayDate(nextReservation.date)} {formatTime(nextReservation.start)}
              </Text>
            }
            onPress={() => router.push(routes.editReservation({ id: nextReservation.id }))}
          />
        </View>
      )}
    </Card>
  );
}
