import { z } from 'zod';

import type { CustomerSelection } from './customerSelection';
import type { Product } from './product';
import { REMINDER_OFFSETS, RESERVATION_STATUSES, type Reservation } from './reservation';
import { toInstant } from './time';
import { DEFAULT_DURATION_MINUTES, repeatingSlotSchema } from './timeSlot';
import { createOptionalTextSchema, encodeValidationMessage, MAX_MEMO_LENGTH } from './validation';

export const reservationFormSchema = z.object({
  customer: z
    .custom<CustomerSelection | null>()
    .refine(
      (customer) => customer !== null,
      encodeValidationMessage('reservation.errors.customerRequired'),
    ),
  slot: repeatingSlotSchema,
  items: z.custom<Product[]>(),
  status: z.enum(RESERVATION_STATUSES),
  reminderMinutes: z.literal(REMINDER_OFFSETS).nullable(),
  memo: createOptionalTextSchema(MAX_MEMO_LENGTH),
});

export type ReservationFormValues = z.input<typeof reservationFormSchema>;
export type ParsedReservationForm = z.output<typeof reservationFormSchema>;

/** `newCustomerId` is used when the form describes a new customer. */
export function toReservation(
  { customer, slot, items, ...values }: ParsedReservationForm,
  { id, newCustomerId }: { id: string; newCustomerId: string },
): Reservation {
  return {
    ...values,
    id,
    customerId: customer.type === 'existing' ? customer.id : newCustomerId,
    date: slot.date,
    start: slot.start,
    end: slot.end,
    itemIds: items.map((item) => item.id),
    seriesId: null,
    saleId: null,
  };
}

/** True for a booked reservation that has not started. */
export function isUpcoming(
  { status, date, start }: Pick<Reservation, 'status' | 'date' | 'start'>,
  now: Date,
): boolean {
  return status === 'booked' && toInstant(date, start) > now;
}

/** Returns the sum of the items' durations, or one hour when none has a duration. */
export function calculateDuration(items: Pick<Product, 'durationMin'>[]): number {
  const sum = items.reduce((minutes, { durationMin }) => minutes + (durationMin ?? 0), 0);
  return sum || DEFAULT_DURATION_MINUTES;
}

/** Retail products and deleted services are not carried over to another visit. */
export function selectBookableServices(products: Product[]): Product[] {
  return products.filter(({ kind, hidden }) => kind === 'service' && !hidden);
}
