import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { getPeriodRange, type SalesPeriod } from '@/domain/salesPeriod';

import { CustomerBreakdownView, ItemBreakdownView, PayMethodBreakdownView } from './BreakdownViews';
import { usePeriodLabels } from './usePeriodLabels';

const GROUPINGS = ['payMethod', 'item', 'customer'] as const;

export function BreakdownSheet({ period, onClose }: { period: SalesPeriod; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodLabels();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('payMethod');
  const range = getPeriodRange(period);

  return (
    <Sheet
      title={t('sale.breakdown.titleWithPeriod', { period: formatPeriod(period) })}
      onClose={onClose}
      isFullHeight
    >
      <View className="gap-3">
        <SegmentedControl
          label={t('sale.breakdown.title')}
          options={GROUPINGS.map((value) => ({
            value,
            label: t(`sale.breakdown.groupings.${value}`),
          }))}
          value={grouping}
          onChange={setGrouping}
        />
        {grouping === 'payMethod' && <PayMethodBreakdownView range={range} />}
        {grouping === 'item' && <ItemBreakdownView range={range} />}
        {grouping === 'customer' && <CustomerBreakdownView range={range} />}
      </View>
    </Sheet>
  );
}
