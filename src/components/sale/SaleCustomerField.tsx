import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { CustomerPickerCard } from '@/components/customer/CustomerPickerCard';
import { CustomerPickerSheet } from '@/components/customer/CustomerPickerSheet';
import type { CustomerSelection } from '@/domain/customerSelection';
import { DEFAULT_PAY_METHOD, isSavedSale, type SaleDraft } from '@/domain/sale';
import { useLazyGetLastPayMethodQuery } from '@/store/api/saleApi';

import type { SaleForm } from './useSaleForm';

export function SaleCustomerField({ form, draft }: { form: SaleForm; draft: SaleDraft }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'customer' });
  const [getLastPayMethod] = useLazyGetLastPayMethodQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** Leaves the method of a saved sale, and one that the owner has tapped, unchanged. */
  async function preselectPayMethod(selection: CustomerSelection | null) {
    const lastPayMethod =
      selection?.type === 'existing' ? (await getLastPayMethod(selection.id)).data : null;
    if (!isSavedSale(draft) && !form.getFieldState('payMethod').isTouched) {
      form.setValue('payMethod', lastPayMethod ?? DEFAULT_PAY_METHOD);
    }
  }

  function selectCustomer(selection: CustomerSelection | null) {
    setIsPickerOpen(false);
    field.onChange(selection);
    void preselectPayMethod(selection);
  }

  return (
    <>
      <CustomerPickerCard
        selection={field.value}
        placeholder={{ title: t('sale.walkIn'), subtitle: t('sale.form.chooseCustomer') }}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CustomerPickerSheet
          value={field.value}
          onSelect={selectCustomer}
          onClose={() => setIsPickerOpen(false)}
        >
          {draft.reservationId !== null && (
            <View className="pt-3">
              <Notice
                tone="info"
                icon="calendar-sync-outline"
                message={t('sale.form.reservationFollows')}
              />
            </View>
          )}
          {field.value !== null && draft.reservationId === null && (
            <ListRow
              leading={<IconTile icon="account-off-outline" tone="neutral" size={40} />}
              title={t('sale.form.noCustomer')}
              hasChevron={false}
              onPress={() => selectCustomer(null)}
            />
          )}
        </CustomerPickerSheet>
      )}
    </>
  );
}
