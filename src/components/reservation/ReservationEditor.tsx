import { skipToken } from '@reduxjs/toolkit/query';

import { LatestChartCard } from '@/components/chart/LatestChartCard';
import { ListCard } from '@/components/common/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { ReminderRow } from '@/components/reminder/ReminderRow';
import { RepeatRow } from '@/components/timeSlot/RepeatRow';
import { SlotCard } from '@/components/timeSlot/SlotCard';
import { isOccupyingStatus } from '@/domain/reservation';
import { useRecordId } from '@/hooks/useRecordId';
import { useValidationText } from '@/hooks/useValidationText';
import type { ReservationFormData } from '@/services/reservationForm';
import { useGetCustomerQuery } from '@/store/api/customerApi';

import { CustomerShortcuts } from './CustomerShortcuts';
import { MemoRow } from './MemoRow';
import { NextReservationNotice } from './NextReservationNotice';
import { ReservationCustomerCard } from './ReservationCustomerCard';
import { ReservationFooter } from './ReservationFooter';
import { ReservationItems } from './ReservationItems';
import { StatusSection } from './StatusSection';
import { useReservationActions } from './useReservationActions';
import { useReservationForm } from './useReservationForm';

export function ReservationEditor({
  title,
  values,
  detail,
}: ReservationFormData & { title: string }) {
  const getValidationText = useValidationText();
  const stored = detail?.occurrence;
  const id = useRecordId(stored?.id);
  const { form, slotField, status, items, ...fields } = useReservationForm(values, detail !== null);
  const { saveAction, completeAction, deleteAction } = useReservationActions(id, form, detail);
  const { currentData: customer } = useGetCustomerQuery(
    fields.customer?.type === 'existing' ? fields.customer.id : skipToken,
  );
  const activeCustomer = customer && !customer.deleted ? customer : null;
  const { slot } = slotField;

  return (
    <FormScreen
      title={title}
      onDelete={stored && deleteAction.run}
      footer={
        <ReservationFooter
          stored={stored}
          status={status}
          isSaving={saveAction.isRunning}
          onSave={saveAction.run}
          onComplete={completeAction.run}
        />
      }
    >
      <ReservationCustomerCard
        selection={fields.customer}
        onChange={fields.changeCustomer}
        error={getValidationText(fields.customerError)}
        slot={slot}
        stored={stored}
      >
        {activeCustomer && !stored && (
          <NextReservationNotice customerId={activeCustomer.id} recordId={id} />
        )}
        {activeCustomer && (
          <CustomerShortcuts
            customer={activeCustomer}
            stored={stored}
            items={items}
            isDirty={form.formState.isDirty}
          />
        )}
      </ReservationCustomerCard>
      <SlotCard recordId={id} field={slotField} isOccupying={isOccupyingStatus(status)} />
      <ReservationItems items={items} onChange={fields.changeItems} />
      <StatusSection
        value={status}
        isStoredAsCompleted={stored?.status === 'completed'}
        onChange={fields.changeStatus}
        onComplete={completeAction.run}
      />
      <ListCard>
        {status === 'booked' && (
          <ReminderRow
            value={fields.reminderMinutes}
            onChange={fields.changeReminder}
            date={slot.date}
            start={slot.start}
          />
        )}
        {!customer?.deleted && <RepeatRow recordId={id} field={slotField} detail={detail} />}
        <MemoRow storedMemo={values.memo} control={form.control} />
      </ListCard>
      {activeCustomer && <LatestChartCard customerId={activeCustomer.id} date={slot.date} />}
    </FormScreen>
  );
}
