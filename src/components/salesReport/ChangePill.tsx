import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { formatInteger } from '@/domain/money';
import type { SalesSummary } from '@/domain/salesReport';

import { usePeriodLabels } from './usePeriodLabels';

const TRENDS = {
  increase: { tone: 'success', icon: 'arrow-up' },
  decrease: { tone: 'danger', icon: 'arrow-down' },
  unchanged: { tone: 'neutral', icon: 'equal' },
} as const;

function getTrend(changePercent: number): keyof typeof TRENDS {
  if (changePercent === 0) return 'unchanged';
  return changePercent > 0 ? 'increase' : 'decrease';
}

export function ChangePill({ summary }: { summary: SalesSummary }) {
  const { t } = useTranslation();
  const { formatPreviousSpan } = usePeriodLabels();
  const { period, comparedSpans, changePercent, saleCount } = summary;
  if (comparedSpans === null || changePercent === null || saleCount === 0) return null;

  const trend = getTrend(changePercent);
  const change = t(`sale.summary.change.${trend}`, {
    percent: formatInteger(Math.abs(changePercent)),
    span: formatPreviousSpan(period, comparedSpans),
  });
  return (
    <View accessible role="img" aria-label={t(`sale.summary.${trend}`, { change })}>
      <Pill label={change} {...TRENDS[trend]} />
    </View>
  );
}
