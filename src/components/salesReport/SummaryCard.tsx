import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { QueryState } from '@/components/common/QueryState';
import { StatRow } from '@/components/common/StatRow';
import { Text } from '@/components/common/Text';
import { formatInteger, formatYen } from '@/domain/money';
import { getComparedSpans, type SalesPeriod } from '@/domain/salesPeriod';
import type { SalesSummary } from '@/domain/salesReport';
import { MINUTES_PER_HOUR } from '@/domain/time';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useGetSalesSummaryQuery } from '@/store/api/salesReportApi';

import { PeriodNavigator } from './PeriodNavigator';
import { SummaryGraph } from './SummaryGraph';
import { SummarySkeleton } from './SummarySkeleton';
import { usePeriodLabels } from './usePeriodLabels';

const NO_VALUE = '–';

function SummaryStats({ summary }: { summary: SalesSummary }) {
  const { t } = useTranslation();
  const { saleCount, average, returningPercent } = summary;
  return (
    <View className="mt-3 border-t border-border pt-3">
      <StatRow
        stats={[
          { label: t('sale.summary.saleCount'), value: formatInteger(saleCount) },
          {
            label: t('sale.summary.average'),
            value: average === null ? NO_VALUE : formatYen(average),
          },
          {
            label: t('sale.summary.returning'),
            value: returningPercent === null ? NO_VALUE : `${returningPercent}%`,
          },
        ]}
      />
    </View>
  );
}

interface SummaryCardProps {
  period: SalesPeriod;
  onChangePeriod: (period: SalesPeriod) => void;
}

export function SummaryCard({ period, onChangePeriod }: SummaryCardProps) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodLabels();
  const hasRoomForEmptyGraph = !useIsShortWindow();
  const currentHour = Math.floor(useCurrentMinute() / MINUTES_PER_HOUR);
  const comparedSpans = getComparedSpans(period, useToday(), currentHour);
  const summaryQuery = useGetSalesSummaryQuery({ period, comparedSpans });
  // The previous figures stay on display until the next ones arrive, and keep their own title.
  const displayedPeriod = summaryQuery.error ? period : (summaryQuery.data?.period ?? period);

  return (
    <Card>
      <PeriodNavigator
        period={period}
        title={formatPeriod(displayedPeriod)}
        onChange={onChangePeriod}
      />
      <QueryState query={summaryQuery} skeleton={<SummarySkeleton />}>
        {(summary) => (
          <>
            <Text
              variant="total"
              aria-label={t('common.labelWithValue', {
                label: t('sale.total'),
                value: formatYen(summary.total),
              })}
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {formatYen(summary.total)}
            </Text>
            {(summary.saleCount > 0 || hasRoomForEmptyGraph) && (
              <SummaryGraph
                key={`${summary.period.unit} ${summary.period.date}`}
                summary={summary}
                onOpenPeriod={onChangePeriod}
              />
            )}
            {summary.saleCount > 0 && <SummaryStats summary={summary} />}
          </>
        )}
      </QueryState>
    </Card>
  );
}
