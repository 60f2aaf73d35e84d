// Each function stores one record with defaults for the omitted values, and returns it.
import { randomUUID } from 'node:crypto';

import { recomputeLastVisitDates, saveCustomer } from '@/db/customerRepository';
import { insertRows } from '@/db/insertRows';
import { chartPhotos, charts, chartSearch } from '@/db/schema/charts';
import { customItems, tags } from '@/db/schema/customers';
import { products } from '@/db/schema/products';
import { blockedTimes, reservationItems, reservations } from '@/db/schema/reservations';
import { saleLines, sales } from '@/db/schema/sales';
import { createCustomerInput } from '@/domain/customer';
import { calculateSaleTotal } from '@/domain/sale';
import { buildChartSearchRow } from '@/domain/searchText';
import { TAG_COLORS } from '@/domain/tag';

export const TODAY = '2027-01-14';

/** Converts `HH:mm` to minutes since midnight. */
export function toMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

async function insertRecord(database, table, values) {
  const record = { id: randomUUID(), ...values };
  await database.insert(table).values(record);
  return record;
}

export function addProduct(database, values = {}) {
  const defaults = { name: 'Cut', kind: 'service', price: 5000, durationMin: 60, category: null };
  return insertRecord(database, products, { ...defaults, ...values });
}

export function addTag(database, values = {}) {
  return insertRecord(database, tags, { name: 'VIP', color: TAG_COLORS.amber, ...values });
}

export function addCustomItem(database, values = {}) {
  const defaults = { label: 'Hair type', type: 'text', choices: [], order: 0, active: true };
  return insertRecord(database, customItems, { ...defaults, ...values });
}

export function addBlockedTime(database, values = {}) {
  const defaults = { title: 'Lunch', date: TODAY, start: 720, end: 780 };
  return insertRecord(database, blockedTimes, { ...defaults, ...values });
}

export async function addCustomer(database, values = {}) {
  const customer = createCustomerInput({ id: randomUUID(), name: 'Sato Hana', ...values });
  await database.transaction((transaction) => saveCustomer(transaction, customer));
  return customer;
}

/** Adds a customer too when `customerId` is omitted. */
export async function addReservation(database, { itemIds = [], ...values } = {}) {
  const customerId = values.customerId ?? (await addCustomer(database)).id;
  const defaults = { customerId, date: TODAY, start: 600, end: 660, status: 'booked' };
  const reservation = await insertRecord(database, reservations, { ...defaults, ...values });
  const itemRows = itemIds.map((productId, position) => ({
    reservationId: reservation.id,
    position,
    productId,
  }));
  await insertRows(database, reservationItems, itemRows);
  return { ...reservation, itemIds };
}

export function buildSaleLine(values = {}) {
  return { productId: null, nameSnapshot: 'Cut', unitPrice: 5000, qty: 1, ...values };
}

export async function addSale(
  database,
  { lines = [buildSaleLine()], discount = 0, ...values } = {},
) {
  const defaults = {
    date: TODAY,
    time: 660,
    customerId: null,
    reservationId: null,
    payMethod: 'cash',
  };
  const total = calculateSaleTotal(lines, discount);
  const sale = await insertRecord(database, sales, { ...defaults, discount, total, ...values });
  await insertRows(
    database,
    saleLines,
    lines.map((line, position) => ({ saleId: sale.id, position, ...line })),
  );
  if (sale.customerId) await recomputeLastVisitDates(database, [sale.customerId]);
  return { ...sale, lines };
}

/** Adds a customer too when `customerId` is omitted. */
export async function addChart(database, { photoHashes = [], ...values } = {}) {
  const customerId = values.customerId ?? (await addCustomer(database)).id;
  const now = new Date().toISOString();
  const defaults = {
    customerId,
    date: TODAY,
    template: 'free',
    fields: {},
    body: '',
    createdAt: now,
    updatedAt: now,
  };
  const chart = await insertRecord(database, charts, { ...defaults, ...values });
  await database.insert(chartSearch).values(buildChartSearchRow(chart));
  const photoRows = photoHashes.map((photoHash, position) => ({
    chartId: chart.id,
    position,
    photoHash,
  }));
  await insertRows(database, chartPhotos, photoRows);
  return { ...chart, photoHashes };
}
