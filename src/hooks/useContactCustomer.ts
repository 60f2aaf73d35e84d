import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { buildContactUrl, getContactAddress, type ContactMethod } from '@/domain/contactUrl';
import type { Customer } from '@/domain/customer';
import { routes } from '@/navigation/routes';

import { useSnackbar } from './useSnackbar';

/** Returns a function that opens the phone's own app, or offers to add the missing address. */
export function useContactCustomer() {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();

  return function contactCustomer(
    method: ContactMethod,
    customer: Pick<Customer, 'id' | 'phone' | 'email'>,
  ): void {
    const address = getContactAddress(method, customer);
    if (address === null) {
      showWarning(t(method === 'email' ? 'customer.contact.noEmail' : 'customer.contact.noPhone'), {
        label: t('common.add'),
        onPress: () => router.push(routes.editCustomer({ id: customer.id })),
      });
      return;
    }
    Linking.openURL(buildContactUrl(method, address)).catch(() =>
      showWarning(t('customer.contact.noApp', { address })),
    );
  };
}
