import { listDaysOff } from '@/db/blockedTimeRepository';
import { findCustomer } from '@/db/customerRepository';
import { getCustomerStats } from '@/db/customerStatsRepository';
import type { Queryable } from '@/db/database';
import { findLastServiceReservationId, findLastServiceSaleId } from '@/db/lastServiceRepository';
import { listProducts } from '@/db/productRepository';
import { findReservation } from '@/db/reservationRepository';
import { findSale } from '@/db/saleRepository';
import type { CustomerSelection } from '@/domain/customerSelection';
import type { LocalDate } from '@/domain/date';
import { estimateVisitStart, getNextVisitDate, skipDaysOff } from '@/domain/nextVisit';
import type { Product } from '@/domain/product';
import type { Reservation } from '@/domain/reservation';
import {
  calculateDuration,
  selectBookableServices,
  type ReservationFormValues,
} from '@/domain/reservationForm';
import type { Sale } from '@/domain/sale';
import type { OccurrenceDetail } from '@/domain/series';
import type { MinuteOfDay } from '@/domain/time';
import { createNewSlot, toRepeatingSlot } from '@/domain/timeSlot';

import { findOccurrenceDetail, OCCURRENCE_REPOSITORIES } from './occurrences';

export interface ReservationFormParams {
  id?: string;
  date?: LocalDate;
  start?: MinuteOfDay;
  customerId?: string;
  previousReservationId?: string;
  previousSaleId?: string;
}

export interface ReservationFormData {
  values: ReservationFormValues;
  /** Null for a new reservation. */
  detail: OccurrenceDetail<Reservation> | null;
}

const NEW_RESERVATION_VALUES = { status: 'booked', reminderMinutes: null, memo: '' } as const;

async function listProductsByIds(database: Queryable, productIds: (string | null)[]) {
  const products = await listProducts(database);
  return productIds.flatMap((productId) => products.find(({ id }) => id === productId) ?? []);
}

async function listBookedServices(database: Queryable, reservation: Reservation | null) {
  return selectBookableServices(await listProductsByIds(database, reservation?.itemIds ?? []));
}

async function listSoldServices(database: Queryable, sale: Sale | null) {
  const productIds = (sale?.lines ?? []).map(({ productId }) => productId);
  return selectBookableServices(await listProductsByIds(database, productIds));
}

/** Returns the services last sold to the customer or, without such a sale, last reserved. */
export async function listLastServices(
  database: Queryable,
  customerId: string,
): Promise<Product[]> {
  const saleId = await findLastServiceSaleId(database, customerId);
  if (saleId) return listSoldServices(database, await findSale(database, saleId));
  const reservationId = await findLastServiceReservationId(database, customerId);
  if (!reservationId) return [];
  return listBookedServices(database, await findReservation(database, reservationId));
}

/** Returns null for a missing or deleted customer, who cannot be booked. */
async function findBookableCustomer(database: Queryable, customerId: string | null | undefined) {
  const customer = customerId ? await findCustomer(database, customerId) : null;
  if (!customer || customer.deleted) return null;
  return { type: 'existing', id: customer.id } satisfies CustomerSelection;
}

async function findPreviousVisit(database: Queryable, params: ReservationFormParams) {
  if (params.previousReservationId) {
    const reservation = await findReservation(database, params.previousReservationId);
    return {
      reservation,
      sale: reservation?.saleId ? await findSale(database, reservation.saleId) : null,
    };
  }
  const sale = params.previousSaleId ? await findSale(database, params.previousSaleId) : null;
  return {
    sale,
    reservation: sale?.reservationId ? await findReservation(database, sale.reservationId) : null,
  };
}

async function buildNextVisitValues(
  database: Queryable,
  params: ReservationFormParams,
): Promise<ReservationFormValues | null> {
  const { reservation, sale } = await findPreviousVisit(database, params);
  const visit = reservation ?? sale;
  if (!visit) return null;

  const bookedServices = await listBookedServices(database, reservation);
  const soldServices = await listSoldServices(database, sale);
  const items = soldServices.length > 0 ? soldServices : bookedServices;
  // The reservation's own length may have been set by hand; it holds while the services do.
  const duration =
    reservation && calculateDuration(items) === calculateDuration(bookedServices)
      ? reservation.end - reservation.start
      : calculateDuration(items);
  const start = 'start' in visit ? visit.start : estimateVisitStart(visit.time, duration);

  const customer = await findBookableCustomer(database, sale?.customerId ?? visit.customerId);
  const stats = customer && (await getCustomerStats(database, customer.id));
  const now = new Date();
  const dueDate = getNextVisitDate(
    { date: visit.date, start },
    stats?.medianVisitIntervalDays ?? null,
    now,
  );
  const date = skipDaysOff(dueDate, await listDaysOff(database, dueDate));
  return {
    ...NEW_RESERVATION_VALUES,
    customer,
    items,
    slot: createNewSlot({ date, start }, duration, now),
  };
}

async function buildNewValues(
  database: Queryable,
  params: ReservationFormParams,
): Promise<ReservationFormValues> {
  const customer = await findBookableCustomer(database, params.customerId);
  const items = customer ? await listLastServices(database, customer.id) : [];
  const slot = createNewSlot(params, calculateDuration(items), new Date());
  return { ...NEW_RESERVATION_VALUES, customer, items, slot };
}

/** Returns null when `params.id` names no reservation. */
export async function loadReservationForm(
  database: Queryable,
  params: ReservationFormParams,
): Promise<ReservationFormData | null> {
  if (params.id === undefined) {
    const nextVisitValues = await buildNextVisitValues(database, params);
    return { values: nextVisitValues ?? (await buildNewValues(database, params)), detail: null };
  }

  const detail = await findOccurrenceDetail(
    database,
    OCCURRENCE_REPOSITORIES.reservation,
    params.id,
  );
  if (!detail) return null;
  const { customerId, itemIds, status, reminderMinutes, memo } = detail.occurrence;
  const values: ReservationFormValues = {
    customer: { type: 'existing', id: customerId },
    slot: toRepeatingSlot(detail.occurrence),
    items: await listProductsByIds(database, itemIds),
    status,
    reminderMinutes,
    memo: memo ?? '',
  };
  return { values, detail };
}
