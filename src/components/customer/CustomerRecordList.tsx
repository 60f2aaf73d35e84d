import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartCard } from '@/components/chart/ChartCard';
import { Card, ListCardSegment } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/layout/PagedList';
import type { Chart } from '@/domain/chart';
import type { Customer } from '@/domain/customer';
import type { CustomerOverview, HistoryEntry } from '@/domain/customerHistory';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useListCustomerChartsInfiniteQuery } from '@/store/api/chartApi';
import { useListCustomerHistoryInfiniteQuery } from '@/store/api/customerApi';

import { CustomerDetailHeader, type CustomerTab } from './CustomerDetailHeader';
import { CustomerProfile } from './CustomerProfile';
import { HistoryRow } from './HistoryRow';

type CustomerRecord = Chart | HistoryEntry;

function NoRecordsCard({ tab }: { tab: 'charts' | 'history' }) {
  const { t } = useTranslation();
  const textKey = tab === 'charts' ? 'noCharts' : 'noHistory';
  return (
    <Card>
      <EmptyState
        isCompact
        icon={tab === 'charts' ? 'file-document-outline' : 'calendar-blank'}
        title={t(`customer.detail.${textKey}.title`)}
        message={t(`customer.detail.${textKey}.message`)}
      />
    </Card>
  );
}

interface CustomerRecordListProps {
  customer: Customer;
  overview: CustomerOverview;
  onScroll: (offset: number) => void;
}

/** One list serves every tab, so that the header and the scroll position survive a switch. */
export function CustomerRecordList({ customer, overview, onScroll }: CustomerRecordListProps) {
  const [tab, setTab] = useState<CustomerTab>('charts');
  const charts = usePagedItems(useListCustomerChartsInfiniteQuery(customer.id));
  const history = usePagedItems(useListCustomerHistoryInfiniteQuery(customer.id));
  const queries = { charts, history, profile: undefined };

  function renderRecord({ item, index }: { item: CustomerRecord; index: number }) {
    return 'kind' in item ? (
      <ListCardSegment isFirst={index === 0} isLast={item === history.data?.at(-1)}>
        <HistoryRow entry={item} />
      </ListCardSegment>
    ) : (
      <View className="pb-3">
        <ChartCard chart={item} />
      </View>
    );
  }

  return (
    <PagedList<CustomerRecord>
      query={queries[tab]}
      header={
        <CustomerDetailHeader
          customer={customer}
          overview={overview}
          tab={tab}
          onChangeTab={setTab}
        />
      }
      emptyState={
        tab === 'profile' ? <CustomerProfile customer={customer} /> : <NoRecordsCard tab={tab} />
      }
      getItemType={(item) => ('kind' in item ? 'history' : 'chart')}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      renderItem={renderRecord}
    />
  );
}
