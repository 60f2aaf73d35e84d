import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import { getBarPeriod, type SalesPeriod } from '@/domain/salesPeriod';
import type { SalesSummary } from '@/domain/salesReport';

import { ChangePill } from './ChangePill';
import { SalesGraph } from './SalesGraph';
import { usePeriodLabels } from './usePeriodLabels';

function BarLink({ description, onPress }: { description: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('sale.graph.open', { bar: description })}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View className="flex-row items-center rounded-full bg-accentTint py-1 pl-3 pr-1.5">
        <Text variant="secondary" isBold color="accentText" className="shrink text-center">
          {description}
        </Text>
        <Icon name="chevron-right" size={18} color="accentText" />
      </View>
    </Pressable>
  );
}

interface SummaryGraphProps {
  summary: SalesSummary;
  onOpenPeriod: (period: SalesPeriod) => void;
}

/** The graph, under a caption that shows the selected bar or else the change in the total. */
export function SummaryGraph({ summary, onOpenPeriod }: SummaryGraphProps) {
  const { t } = useTranslation();
  const { formatBarPeriod, formatAxisLabel } = usePeriodLabels();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const { period } = summary;

  const bars = summary.bars.map((bar, barIndex) => ({
    ...bar,
    axisLabel: formatAxisLabel(period, barIndex),
    description: t('sale.graph.bar', {
      label: formatBarPeriod(period, barIndex),
      total: formatYen(bar.total),
      sales: t('sale.count', { count: bar.saleCount }),
    }),
  }));
  // The pressed bar's last sale may have been deleted since.
  const selectedIndex =
    pressedIndex !== null && bars[pressedIndex]?.saleCount ? pressedIndex : null;

  function renderSelectedBar(barIndex: number) {
    const description = bars[barIndex]?.description ?? '';
    const barPeriod = getBarPeriod(period, barIndex);
    if (!barPeriod) return <Pill tone="accent" label={description} />;
    return <BarLink description={description} onPress={() => onOpenPeriod(barPeriod)} />;
  }

  return (
    <>
      <View aria-live="polite" className="-mt-2 min-h-11 items-center justify-center">
        {selectedIndex === null ? (
          <ChangePill summary={summary} />
        ) : (
          renderSelectedBar(selectedIndex)
        )}
      </View>
      <SalesGraph
        label={t(`sale.graph.label.${period.unit}`)}
        bars={bars}
        selectedIndex={selectedIndex}
        onPressBar={(barIndex) => setPressedIndex(barIndex === selectedIndex ? null : barIndex)}
      />
    </>
  );
}
