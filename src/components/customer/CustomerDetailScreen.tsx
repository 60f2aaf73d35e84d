import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { StackHeader } from '@/components/layout/Header';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/layout/Screen';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { routes } from '@/navigation/routes';
import { useGetCustomerQuery } from '@/store/api/customerApi';

import { CustomerRecordList } from './CustomerRecordList';

function CustomerDetail({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const customerQuery = useGetCustomerQuery(customerId);
  const customer = customerQuery.data;

  if (customer === null || customer?.deleted) return <NotFoundScreen />;
  if (customer === undefined || customerQuery.error) {
    return (
      <Screen>
        <StackHeader />
        <ScreenScrollView>
          <QueryState query={customerQuery}>{() => null}</QueryState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        actions={
          <Button
            variant="text"
            label={t('common.edit')}
            onPress={() => router.push(routes.editCustomer({ id: customerId }))}
          />
        }
      />
      <CustomerRecordList customer={customer} />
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
