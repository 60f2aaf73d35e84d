import { findCustomer, saveCustomer } from '@/db/customerRepository';
import type { Queryable } from '@/db/database';
import { listProducts } from '@/db/productRepository';
import { findReservation } from '@/db/reservationRepository';
import { findLastPayMethod, findSale, saveSale } from '@/db/saleRepository';
import { createCustomerInput } from '@/domain/customer';
import type { CustomerSelection } from '@/domain/customerSelection';
import { AppError } from '@/domain/errors';
import type { Reservation } from '@/domain/reservation';
import {
  addProductLine,
  DEFAULT_PAY_METHOD,
  getDefaultSaleDateTime,
  type SaleDraft,
  type SaleInput,
} from '@/domain/sale';

import type { AppContext } from './appContext';

export interface SaleSource {
  id?: string;
  reservationId?: string;
}

export interface SaleSubmission extends Omit<SaleInput, 'customerId'> {
  customer: CustomerSelection | null;
}

async function buildReservationDraft(
  database: Queryable,
  reservation: Reservation,
  now: Date,
): Promise<SaleDraft> {
  const products = await listProducts(database);
  const reservedProducts = reservation.itemIds.flatMap(
    (itemId) => products.find(({ id }) => id === itemId) ?? [],
  );
  return {
    ...getDefaultSaleDateTime(now, reservation),
    customerId: reservation.customerId,
    reservationId: reservation.id,
    lines: reservedProducts.reduce(addProductLine, []),
    discount: 0,
    payMethod: (await findLastPayMethod(database, reservation.customerId)) ?? DEFAULT_PAY_METHOD,
  };
}

/**
 * Returns the sale `id`, the existing or prefilled sale of `reservationId`, or a blank walk-in sale
 * when both are omitted. Returns null when the record does not exist.
 */
export async function loadSaleDraft(
  database: Queryable,
  { id, reservationId }: SaleSource,
  now: Date,
): Promise<SaleDraft | null> {
  if (id) return findSale(database, id);
  if (!reservationId) {
    return {
      ...getDefaultSaleDateTime(now),
      customerId: null,
      reservationId: null,
      lines: [],
      discount: 0,
      payMethod: DEFAULT_PAY_METHOD,
    };
  }
  const reservation = await findReservation(database, reservationId);
  if (!reservation) return null;
  return reservation.saleId
    ? findSale(database, reservation.saleId)
    : buildReservationDraft(database, reservation, now);
}

/** Rejects a customer who was deleted or merged while the form was open. */
async function assertCustomerSelectable(
  database: Queryable,
  customerId: string,
  { id, reservationId }: Pick<SaleInput, 'id' | 'reservationId'>,
): Promise<void> {
  if ((await findCustomer(database, customerId))?.deleted === false) return;
  // A deleted customer keeps the sale or reservation that is already theirs.
  const stored =
    (await findSale(database, id)) ??
    (reservationId === null ? null : await findReservation(database, reservationId));
  if (stored?.customerId !== customerId) {
    throw new AppError('notFound', `Customer ${customerId} is missing or deleted`);
  }
}

/** Saves the sale, its new customer and its reservation's status in one transaction. */
export function submitSale(
  { database, adapters }: AppContext,
  { customer, ...sale }: SaleSubmission,
): Promise<void> {
  return database.transaction(async (transaction) => {
    let customerId = customer?.type === 'existing' ? customer.id : null;
    if (customerId !== null) await assertCustomerSelectable(transaction, customerId, sale);
    if (customer?.type === 'new') {
      const { type, ...profile } = customer;
      customerId = adapters.cryptography.createUuid();
      await saveCustomer(transaction, createCustomerInput({ id: customerId, ...profile }));
    }
    await saveSale(transaction, { ...sale, customerId });
  });
}
