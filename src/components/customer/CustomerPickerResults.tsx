import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryState } from '@/components/common/QueryState';
import { SectionTitle } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { SearchMatch } from '@/domain/customerSearch';
import type { CustomerSummary } from '@/domain/customerSelection';
import { useCustomerSearch } from '@/hooks/useCustomerSearch';

import { SearchMatchText } from './SearchMatchText';
import { useDescribeCustomer } from './useDescribeCustomer';

interface CustomerPickerGroupProps {
  title: string;
  customers: (CustomerSummary & { match?: SearchMatch | null })[];
  onSelect: (customerId: string) => void;
}

export function CustomerPickerGroup({ title, customers, onSelect }: CustomerPickerGroupProps) {
  const describeCustomer = useDescribeCustomer();
  if (customers.length === 0) return null;
  return (
    <View className="pt-3">
      <View className="-ml-1">
        <SectionTitle title={title} />
      </View>
      {customers.map((customer) => (
        <Pressable
          key={customer.id}
          role="button"
          onPress={() => onSelect(customer.id)}
          className="active:opacity-60"
        >
          <ListRow
            leading={<Avatar name={customer.name} photoHash={customer.photoHash} size={40} />}
            title={customer.name}
            subtitle={describeCustomer(customer)}
          />
          {customer.match && (
            <View className="-mt-2.5 pb-2.5 pl-[52px]">
              <SearchMatchText match={customer.match} />
            </View>
          )}
        </Pressable>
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
    // The row that adds the typed name already is the answer.
    if (canCreate && searchText !== '') return null;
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
