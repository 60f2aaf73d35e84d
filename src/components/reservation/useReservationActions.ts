import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOccurrenceActions } from '@/components/timeSlot/useOccurrenceActions';
import type { Reservation } from '@/domain/reservation';
import { isUpcoming, toReservation, type ParsedReservationForm } from '@/domain/reservationForm';
import type { OccurrenceDetail } from '@/domain/series';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useSubmit } from '@/hooks/useSubmit';
import { useHasFeature } from '@/hooks/useSubscription';
import { routes } from '@/navigation/routes';
import { useSaveReservationMutation } from '@/store/api/reservationApi';

import type { ReservationForm } from './useReservationForm';
import { useShareConfirmation } from './useShareConfirmation';

export function useReservationActions(
  id: string,
  form: ReservationForm,
  detail: OccurrenceDetail<Reservation> | null,
) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { requestSaveScope, showSaveFeedback, confirmAndDelete } = useOccurrenceActions(
    'reservation',
    detail,
  );
  const { requestPermissionForReminder } = useReminderPermission();
  const shareConfirmation = useShareConfirmation();
  const [saveReservation] = useSaveReservationMutation();
  const canAddReminders = useHasFeature('reminders');
  const newCustomerId = useRecordId(undefined);
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);
  const hasSale = Boolean(detail?.occurrence.saleId);

  function confirmSaleRemoval(): Promise<boolean> {
    return requestConfirmation({
      title: t('reservation.saleRemoval.title'),
      message: t('reservation.saleRemoval.message'),
      confirmLabel: t('reservation.saleRemoval.confirm'),
      cancelLabel: t('reservation.dismissDialog'),
      isDestructive: true,
    });
  }

  /** Resolves to null when the owner cancels at a question. */
  async function storeValues(values: ParsedReservationForm) {
    const { customer, slot, status } = values;
    if (hasSale && status !== 'completed' && !(await confirmSaleRemoval())) return null;
    const edited = toReservation(values, { id, newCustomerId });
    const scope = await requestSaveScope(edited, slot.repeat);
    if (!scope) return null;
    return saveReservation({
      edited,
      isNew: !detail,
      repeat: slot.repeat,
      scope,
      newCustomer: customer.type === 'new' ? customer : null,
      canAddReminders,
    }).unwrap();
  }

  const saveAction = useSubmit(form, async (values) => {
    const result = await storeValues(values);
    if (!result) return;
    leaveScreen();
    const { slot, items, status, reminderMinutes } = values;
    const { customerName } = result;
    const hint = await requestPermissionForReminder(status === 'booked' ? reminderMinutes : null);
    const successAction =
      customerName !== '' && isUpcoming({ ...slot, status }, new Date())
        ? {
            label: t('reservation.confirmation.send'),
            onPress: () => shareConfirmation({ customerName, slot, items }),
          }
        : undefined;
    showSaveFeedback(result, slot.date, { hint, successAction });
  });

  // Saving the sale is what completes the reservation.
  const completeAction = useSubmit(form, async (values) => {
    if (isDirty || !detail) {
      const result = await storeValues(values);
      if (!result) return;
      // A plain "Saved" over the sale form would suggest that the sale is saved.
      if (result.overlaps.length > 0) showSaveFeedback(result, values.slot.date);
    }
    leaveScreen(() => router.replace(routes.editSale({ reservationId: id })));
  });

  const deleteAction = useAction(async () => {
    const isDeleted = await confirmAndDelete(
      t('reservation.deleteDialog.title'),
      t(hasSale ? 'reservation.deleteDialog.messageWithSale' : 'reservation.deleteDialog.message'),
    );
    if (isDeleted) leaveScreen();
  });

  return { saveAction, completeAction, deleteAction };
}
