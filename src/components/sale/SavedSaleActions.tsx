import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ReceiptSheet } from '@/components/receipt/ReceiptSheet';
import type { Customer } from '@/domain/customer';
import type { Sale } from '@/domain/sale';
import { useSnackbar } from '@/hooks/useSnackbar';

interface SavedSaleActionsProps {
  sale: Sale;
  /** Omitted for a walk-in or a deleted customer. */
  customer?: Customer;
  /** Both actions read the stored sale, so they wait until the changes are saved. */
  hasUnsavedChanges: boolean;
  onBookNextVisit: () => void;
}

export function SavedSaleActions({
  sale,
  customer,
  hasUnsavedChanges,
  onBookNextVisit,
}: SavedSaleActionsProps) {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);

  function runIfSaved(action: () => void) {
    if (hasUnsavedChanges) showWarning(t('sale.form.saveChangesFirst'));
    else action();
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon="receipt-text-outline"
        label={t('receipt.title')}
        onPress={() => runIfSaved(() => setIsReceiptOpen(true))}
        className="grow"
      />
      {customer && (
        <Button
          variant="secondary"
          icon="calendar-plus"
          label={t('sale.bookNextVisit')}
          onPress={() => runIfSaved(onBookNextVisit)}
          className="grow"
        />
      )}
      {isReceiptOpen && (
        <ReceiptSheet
          sale={sale}
          customerName={customer?.name ?? ''}
          onClose={() => setIsReceiptOpen(false)}
        />
      )}
    </View>
  );
}
