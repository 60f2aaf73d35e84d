import { findReservation, setReservationStatus } from '@/db/reservationRepository';
import { AppError } from '@/domain/errors';
import type { ReservationStatus } from '@/domain/reservation';

import type { AppContext } from './appContext';

export interface UnsoldStatusChange {
  id: string;
  status: Exclude<ReservationStatus, 'completed'>;
}

/** Leaves a reservation that was completed in the meantime unchanged, because it has a sale. */
export function setUnsoldStatus(
  { database }: AppContext,
  { id, status }: UnsoldStatusChange,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const reservation = await findReservation(transaction, id);
    if (!reservation) throw new AppError('notFound', `Reservation ${id} does not exist`);
    if (reservation.status !== 'completed') await setReservationStatus(transaction, id, status);
  });
}
