import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSlotField } from '@/components/timeSlot/useSlotField';
import type { CustomerSelection } from '@/domain/customerSelection';
import type { Product } from '@/domain/product';
import {
  calculateDuration,
  reservationFormSchema,
  type ReservationFormValues,
} from '@/domain/reservationForm';
import { useListLastServicesQuery } from '@/store/api/reservationApi';

const FIELD_NAMES = reservationFormSchema.keyof().options;

/** A field is reset when its entry in `values` changes; the other fields keep their edits. */
export function useReservationForm(values: ReservationFormValues, isStored: boolean) {
  const form = useForm({
    resolver: zodResolver(reservationFormSchema),
    defaultValues: values,
  });
  const { control, resetField } = form;
  const customer = useController({ control, name: 'customer' });
  const { field: items } = useController({ control, name: 'items' });
  const { field: status } = useController({ control, name: 'status' });
  const { field: reminder } = useController({ control, name: 'reminderMinutes' });
  const slotField = useSlotField(useController({ control, name: 'slot' }).field);
  const areItemsEditedRef = useRef(false);
  const [prefillCustomerId, setPrefillCustomerId] = useState<string | null>(null);
  const { currentData: lastServices } = useListLastServicesQuery(prefillCustomerId ?? skipToken);

  // Screens opened from this form can edit the reservation, delete its sale or merge its customer.
  const previousValuesRef = useRef(values);
  useEffect(() => {
    const changedNames = FIELD_NAMES.filter(
      (name) => values[name] !== previousValuesRef.current[name],
    );
    previousValuesRef.current = values;
    for (const name of changedNames) resetField(name, { defaultValue: values[name] });
  }, [resetField, values]);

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
    if (isStored || areItemsEditedRef.current) return;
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
    reminderMinutes: reminder.value,
    changeReminder: reminder.onChange,
  };
}

export type ReservationForm = ReturnType<typeof useReservationForm>['form'];
