import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { StackHeader } from '@/components/layout/Header';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { routes } from '@/navigation/routes';
import { useGetCustomerOverviewQuery, useGetCustomerQuery } from '@/store/api/customerApi';

import { CustomerRecordList } from './CustomerRecordList';

/** The scroll offset at which the name in the summary card passes under the header. */
const NAME_SCROLL_OFFSET = 80;

function CustomerDetail({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const customerQuery = useGetCustomerQuery(customerId);
  const overviewQuery = useGetCustomerOverviewQuery(customerId);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const customer = customerQuery.data;
  const overview = overviewQuery.data;

  if (customer === null || customer?.deleted) return <NotFoundScreen />;
  // The overview changes the card's height, so nothing renders without it.
  if (!customer || !overview || customerQuery.error || overviewQuery.error) {
    const { error, refetch } = customerQuery.error ? customerQuery : overviewQuery;
    return (
      <Screen>
        <StackHeader />
        <ScreenScrollView>
          <QueryState query={{ error, refetch }}>{() => null}</QueryState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={isNameHidden ? customer.name : undefined}
        actions={
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => router.push(routes.editCustomer({ id: customerId }))}
          />
        }
      />
      <CustomerRecordList
        customer={customer}
        overview={overview}
        onScroll={(offset) => setIsNameHidden(offset > NAME_SCROLL_OFFSET)}
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="file-plus-outline"
          label={t('customer.detail.newChart')}
          onPress={() => router.push(routes.editChart({ customerId }))}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}

export function CustomerDetailScreen() {
  const { id } = useRouteParams({ id: textParam });
  return id ? <CustomerDetail key={id} customerId={id} /> : <NotFoundScreen />;
}
