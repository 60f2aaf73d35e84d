import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Customer } from '@/domain/customer';
import type { CustomerOverview } from '@/domain/customerHistory';

import { CustomerSummaryCard } from './CustomerSummaryCard';

export type CustomerTab = 'charts' | 'history' | 'profile';

interface CustomerDetailHeaderProps {
  customer: Customer;
  overview: CustomerOverview;
  tab: CustomerTab;
  onChangeTab: (tab: CustomerTab) => void;
}

export function CustomerDetailHeader({
  customer,
  overview,
  tab,
  onChangeTab,
}: CustomerDetailHeaderProps) {
  const { t } = useTranslation();

  function buildOption(value: CustomerTab, recordCount?: number) {
    const name = t(`customer.detail.tabs.${value}`);
    return { value, label: recordCount ? `${name} ${recordCount}` : name };
  }

  return (
    <View className="gap-3 pb-3">
      <CustomerSummaryCard customer={customer} nextReservation={overview.nextReservation} />
      {customer.alertNote !== null && (
        <Notice tone="danger" icon="alert-circle-outline" message={customer.alertNote} />
      )}
      <View className="rounded-card bg-card p-1">
        <SegmentedControl
          label={t('customer.detail.tabsLabel')}
          options={[
            buildOption('charts', overview.chartCount),
            buildOption('history', overview.historyCount),
            buildOption('profile'),
          ]}
          value={tab}
          onChange={onChangeTab}
        />
      </View>
    </View>
  );
}
