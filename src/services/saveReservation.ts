import { findCustomer, saveCustomer } from '@/db/customerRepository';
import { findReservation } from '@/db/reservationRepository';
import { deleteSale } from '@/db/saleRepository';
import { createCustomerInput } from '@/domain/customer';
import type { NewCustomer } from '@/domain/customerSelection';
import { AppError } from '@/domain/errors';
import type { Reservation } from '@/domain/reservation';

import type { AppContext } from './appContext';
import {
  OCCURRENCE_REPOSITORIES,
  saveOccurrence,
  type SaveOccurrenceRequest,
  type SaveOccurrenceResult,
} from './occurrences';

export interface SaveReservationRequest extends SaveOccurrenceRequest<Reservation> {
  /** Registered under `edited.customerId`. */
  newCustomer: NewCustomer | null;
  /** False without a subscription: an existing reminder stays, but added dates get none. */
  canAddReminders: boolean;
}

export interface SaveReservationResult extends SaveOccurrenceResult {
  customerName: string;
}

/** Moving a completed reservation to another status removes its sale. */
export function saveReservation(
  { database, adapters }: AppContext,
  { newCustomer, canAddReminders, ...request }: SaveReservationRequest,
): Promise<SaveReservationResult> {
  const { id, customerId, status, reminderMinutes } = request.edited;

  return database.transaction(async (transaction) => {
    const stored = await findReservation(transaction, id);
    if (status === 'completed' && stored?.status !== 'completed') {
      throw new Error(`Reservation ${id} can take status completed only by saving its sale`);
    }
    if (status !== 'completed' && stored?.saleId) await deleteSale(transaction, stored.saleId);

    if (newCustomer) {
      const { name, nameReading, phone } = newCustomer;
      await saveCustomer(
        transaction,
        createCustomerInput({ id: customerId, name, nameReading, phone }),
      );
    }
    const customer = await findCustomer(transaction, customerId);
    if (!customer || (customer.deleted && customerId !== stored?.customerId)) {
      throw new AppError('notFound', `Customer ${customerId} is missing or deleted`);
    }

    const result = await saveOccurrence(transaction, OCCURRENCE_REPOSITORIES.reservation, request, {
      createId: () => adapters.cryptography.createUuid(),
      addedValues: { status: 'booked', reminderMinutes: canAddReminders ? reminderMinutes : null },
    });
    return { ...result, customerName: customer.name };
  });
}
