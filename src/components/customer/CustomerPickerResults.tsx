import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryState } from '@/components/common/QueryState';
import { SectionTitle } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { CustomerSummary } from '@/domain/customerSelection';
import { useCustomerSearch } from '@/hooks/useCustomerSearch';
import { useFormatDate } from '@/hooks/useFormatDate';

interface CustomerPickerGroupProps {
  title: string;
  customers: CustomerSummary[];
  onSelect: (customerId: string) => void;
}

export function CustomerPickerGroup({ title, customers, onSelect }: CustomerPickerGroupProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();

  function describeCustomer({ phone, lastVisitDate }: CustomerSummary): string {
    const visitText = lastVisitDate
      ? t('reservation.customer.lastVisit', { date: formatShortDate(lastVisitDate) })
      : t('reservation.customer.noVisits');
    return phone ? `${visitText} · ${phone}` : visitText;
  }

  if (customers.length === 0) return null;
  return (
    <View className="pt-3">
      <View className="-ml-1">
        <SectionTitle title={title} />
      </View>
      {customers.map((customer) => (
        <ListRow
          key={customer.id}
          leading={<Avatar name={customer.name} photoHash={customer.photoHash} size={40} />}
          title={customer.name}
          subtitle={describeCustomer(customer)}
          hasChevron={false}
          onPress={() => onSelect(customer.id)}
        />
      ))}
    </View>
  );
}

interface CustomerPickerResultsProps {
  searchText: string;
  excludedIds: string[];
  canCreate: boolean;
  onSelect: (customerId: string) => void;
}

/** The search results, or the most recent visitors while `searchText` is empty. */
export function CustomerPickerResults({
  searchText,
  excludedIds,
  canCreate,
  onSelect,
}: CustomerPickerResultsProps) {
  const { t } = useTranslation();
  const search = useCustomerSearch({ text: searchText, sort: 'lastVisit' });

  function renderNoResults() {
    if (search.isSearchingCharts) return <Skeleton rowCount={1} />;
    if (searchText !== '') {
      return (
        <Text color="muted" className="py-6 text-center">
          {t('reservation.picker.noResults')}
        </Text>
      );
    }
    return (
      <EmptyState
        isCompact
        icon="account-plus"
        title={t('reservation.picker.emptyTitle')}
        message={canCreate ? t('reservation.picker.emptyMessage') : undefined}
      />
    );
  }

  function renderResults(customers: CustomerSummary[]) {
    if (customers.length === 0) return renderNoResults();
    return (
      <>
        <CustomerPickerGroup
          title={t(searchText === '' ? 'reservation.picker.recent' : 'reservation.picker.matches')}
          customers={customers.filter(({ id }) => !excludedIds.includes(id))}
          onSelect={onSelect}
        />
        {search.hasNextPage && !search.isSearchingCharts && (
          <Button
            variant="text"
            label={t('reservation.picker.showMore')}
            onPress={search.fetchNextPage}
          />
        )}
      </>
    );
  }

  return <QueryState query={search}>{renderResults}</QueryState>;
}
