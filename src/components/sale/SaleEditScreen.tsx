import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { FormLoader } from '@/components/layout/FormLoader';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSalesPeriod } from '@/components/salesReport/useSalesPeriod';
import { formatYen } from '@/domain/money';
import { isSavedSale, type Sale, type SaleDraft } from '@/domain/sale';
import { useDeletion } from '@/hooks/useDeletion';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSubmit } from '@/hooks/useSubmit';
import { routes } from '@/navigation/routes';
import { useGetCustomerQuery } from '@/store/api/customerApi';
import {
  useDeleteSaleMutation,
  useGetSaleDraftQuery,
  useSaveSaleMutation,
} from '@/store/api/saleApi';

import { SaleCustomerField } from './SaleCustomerField';
import { SaleLinesSection } from './SaleLinesSection';
import { SalePaymentFields } from './SalePaymentFields';
import { SaleTotalsCard } from './SaleTotalsCard';
import { SavedSaleActions } from './SavedSaleActions';
import { useSaleAmounts, useSaleForm } from './useSaleForm';

function useSaleDeletion(onDeleted: () => void) {
  const { t } = useTranslation();
  const [deleteSale] = useDeleteSaleMutation();

  return useDeletion({
    getQuestion: ({ total, reservationId }: Sale) => ({
      title: t('sale.deleteDialog.title'),
      message: t(`sale.deleteDialog.${reservationId ? 'messageWithReservation' : 'message'}`, {
        total: formatYen(total),
      }),
    }),
    deleteRecord: ({ id }) => deleteSale(id).unwrap(),
    onDeleted,
  });
}

function SaleEditor({ draft }: { draft: SaleDraft }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [saveSale] = useSaveSaleMutation();
  const { showDate } = useSalesPeriod();
  const savedSale = isSavedSale(draft) ? draft : undefined;
  const id = useRecordId(savedSale?.id);
  const form = useSaleForm(draft);
  const { isDirty } = form.formState;
  const total = formatYen(useSaleAmounts(form).total);
  const leaveScreen = useLeaveGuard(isDirty);
  const deleteAction = useSaleDeletion(leaveScreen);
  const { data: initialCustomer } = useGetCustomerQuery(draft.customerId ?? skipToken);
  const deletedCustomerId = initialCustomer?.deleted ? initialCustomer.id : undefined;

  function bookNextVisit() {
    router.push(routes.editReservation({ previousSaleId: id }));
  }

  const saveAction = useSubmit(form, async (values) => {
    await saveSale({ id, reservationId: draft.reservationId, ...values }).unwrap();
    const { customer, date } = values;
    // A walk-in starts from the Sales tab, which may be on another period.
    if (!savedSale && draft.reservationId === null) showDate(date);
    const canBook = customer && (customer.type === 'new' || customer.id !== deletedCustomerId);
    showSuccess(
      t('sale.form.saved', { total }),
      canBook && !savedSale
        ? { label: t('sale.bookNextVisit'), onPress: bookNextVisit }
        : undefined,
    );
    leaveScreen();
  });

  return (
    <FormScreen
      title={t(savedSale ? 'sale.title' : 'sale.newTitle')}
      onDelete={savedSale && (() => deleteAction.run(savedSale))}
      footer={
        <Button
          label={t('sale.form.save', { total })}
          onPress={saveAction.run}
          isLoading={saveAction.isRunning}
          className="flex-1"
        />
      }
    >
      <SaleCustomerField form={form} draft={draft} />
      {savedSale && (
        <SavedSaleActions
          sale={savedSale}
          customer={initialCustomer?.deleted === false ? initialCustomer : undefined}
          hasUnsavedChanges={isDirty}
          onBookNextVisit={bookNextVisit}
        />
      )}
      <SaleLinesSection form={form} />
      <SaleTotalsCard form={form} />
      <SalePaymentFields form={form} />
    </FormScreen>
  );
}

export function SaleEditScreen() {
  const { t } = useTranslation();
  const source = useRouteParams({ id: textParam, reservationId: textParam });
  const draftQuery = useGetSaleDraftQuery(source);
  return (
    <FormLoader title={t(source.id ? 'sale.title' : 'sale.newTitle')} query={draftQuery}>
      {(draft) => <SaleEditor draft={draft} />}
    </FormLoader>
  );
}
