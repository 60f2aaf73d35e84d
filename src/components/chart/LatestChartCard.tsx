import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { QueryState } from '@/components/common/QueryState';
import { SectionTitle } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { LocalDate } from '@/domain/date';
import { routes } from '@/navigation/routes';
import { useGetLatestChartQuery } from '@/store/api/chartApi';

import { ChartCard } from './ChartCard';

interface LatestChartCardProps {
  customerId: string;
  /** The date of a chart created from here. */
  date: LocalDate;
}

export function LatestChartCard({ customerId, date }: LatestChartCardProps) {
  const { t } = useTranslation();
  // `data` would keep the previous customer's chart while another customer's loads.
  const { currentData, error, refetch } = useGetLatestChartQuery(customerId);
  return (
    <View>
      <View className="-mr-2 flex-row items-center justify-between">
        <SectionTitle title={t('chart.latest.title')} />
        <Button
          variant="text"
          icon="plus"
          label={t('chart.newTitle')}
          onPress={() => router.push(routes.editChart({ customerId, date }))}
          className="shrink"
        />
      </View>
      <QueryState
        query={{ data: currentData, error, refetch }}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(chart) =>
          chart ? (
            <ChartCard chart={chart} />
          ) : (
            <Card>
              <Text color="muted">{t('chart.latest.none')}</Text>
            </Card>
          )
        }
      </QueryState>
    </View>
  );
}
