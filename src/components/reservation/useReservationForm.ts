import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSlotField } from '@/components/timeSlot/useSlotField';
import type { CustomerSelection } from '@/domain/customerSelection';
import type { Product } from '@/domain/product';
import type { Reservation } from '@/domain/reservation';
import {
  calculateDuration,
  reservationFormSchema,
  type ReservationFormValues,
} from '@/domain/reservationForm';
import { useListLastServicesQuery } from '@/store/api/reservationApi';

/** `stored` is the current database record, and undefined for a new reservation. */
export function useReservationForm(initialValues: ReservationFormValues, stored?: Reservation) {
  const form = useForm({
    resolver: zodResolver(reservationFormSchema),
    defaultValues: initialValues,
  });
  const { control, resetField } = form;
  const customer = useController({ control, name: 'customer' });
  const { field: items } = useController({ control, name: 'items' });
  const { field: status } = useController({ control, name: 'status' });
  const slotField = useSlotField(useController({ control, name: 'slot' }).field);
  const areItemsEditedRef = useRef(false);
  const [prefillCustomerId, setPrefillCustomerId] = useState<string | null>(null);
  const { currentData: lastServices } = useListLastServicesQuery(prefillCustomerId ?? skipToken);

  // Screens opened from this form can delete the reservation's sale or merge its customer.
  const storedStatus = stored?.status;
  const storedCustomerId = stored?.customerId;
  useEffect(() => {
    if (storedStatus) resetField('status', { defaultValue: storedStatus });
  }, [resetField, storedStatus]);
  useEffect(() => {
    if (!storedCustomerId) return;
    resetField('customer', { defaultValue: { type: 'existing', id: storedCustomerId } });
  }, [resetField, storedCustomerId]);

  function applyItems(products: Product[]) {
    items.onChange(products);
    slotField.suggestDuration(calculateDuration(products));
  }

  const applyLastServices = useEffectEvent(applyItems);
  useEffect(() => {
    if (lastServices) applyLastServices(lastServices);
  }, [lastServices]);

  function changeItems(products: Product[]) {
    areItemsEditedRef.current = true;
    setPrefillCustomerId(null);
    applyItems(products);
  }

  /** On a new reservation, the items follow the customer until the owner edits them. */
  function changeCustomer(selection: CustomerSelection) {
    customer.field.onChange(selection);
    if (stored || areItemsEditedRef.current) return;
    setPrefillCustomerId(selection.type === 'existing' ? selection.id : null);
    if (selection.type === 'new') applyItems([]);
  }

  return {
    form,
    slotField,
    customer: customer.field.value,
    customerError: customer.fieldState.error?.message,
    changeCustomer,
    items: items.value,
    changeItems,
    status: status.value,
    changeStatus: status.onChange,
  };
}

export type ReservationForm = ReturnType<typeof useReservationForm>['form'];
