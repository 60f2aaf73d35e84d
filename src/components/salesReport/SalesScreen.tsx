import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TabHeader, TabTitle } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PERIOD_UNITS } from '@/domain/salesPeriod';
import { routes } from '@/navigation/routes';

import { BreakdownSheet } from './BreakdownSheet';
import { SaleList } from './SaleList';
import { SummaryCard } from './SummaryCard';
import { useSalesPeriod } from './useSalesPeriod';

function openNewSale() {
  router.navigate(routes.editSale({}));
}

export function SalesScreen() {
  const { t } = useTranslation();
  const { period, setPeriod, setUnit } = useSalesPeriod();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);

  return (
    <Screen>
      <TabHeader
        title={<TabTitle title={t('common.tabs.sales')} />}
        actions={
          <>
            <Chip
              icon="chart-donut"
              label={t('sale.breakdown.title')}
              onPress={() => setIsBreakdownOpen(true)}
            />
            <IconButton icon="plus" variant="accent" label={t('sale.add')} onPress={openNewSale} />
          </>
        }
      >
        <View className="px-4 pb-3">
          <SegmentedControl
            label={t('sale.period.label')}
            options={PERIOD_UNITS.map((unit) => ({
              value: unit,
              label: t(`sale.period.units.${unit}`),
            }))}
            value={period.unit}
            onChange={setUnit}
          />
        </View>
      </TabHeader>
      <SaleList
        period={period}
        header={<SummaryCard period={period} onChangePeriod={setPeriod} />}
        onAddSale={openNewSale}
      />
      {isBreakdownOpen && (
        <BreakdownSheet period={period} onClose={() => setIsBreakdownOpen(false)} />
      )}
    </Screen>
  );
}
