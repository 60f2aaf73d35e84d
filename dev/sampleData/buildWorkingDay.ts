import type { charts } from '@/db/schema/charts';
import type { reservationItems, reservations } from '@/db/schema/reservations';
import type { saleLines, sales } from '@/db/schema/sales';
import type { LocalDate } from '@/domain/date';
import type { Language } from '@/domain/preferences';
import type { Product } from '@/domain/product';
import type { ReservationStatus } from '@/domain/reservation';
import { calculateSaleTotal } from '@/domain/sale';
import { toInstant } from '@/domain/time';

import type { Random } from './random';
import { MENUS, TEXTS } from './vocabulary';

export interface HistoryRows {
  reservations: (typeof reservations.$inferInsert)[];
  reservationItems: (typeof reservationItems.$inferInsert)[];
  sales: (typeof sales.$inferInsert)[];
  saleLines: (typeof saleLines.$inferInsert)[];
  charts: (typeof charts.$inferInsert)[];
}

export function createHistoryRows(): HistoryRows {
  return { reservations: [], reservationItems: [], sales: [], saleLines: [], charts: [] };
}

export interface Shop {
  random: Random;
  language: Language;
  products: Product[];
  now: Date;
  /** The share of completed visits that get a chart. */
  chartRatio: number;
}

interface Visit {
  customerId: string | null;
  reservationId: string | null;
  date: LocalDate;
  time: number;
  products: Product[];
}

const OPENING_MINUTE = 9 * 60;
const OPEN_MINUTE_COUNT = 10 * 60;

function pickRetailProduct({ random, products }: Shop): Product {
  return random.pickItem(products.filter(({ kind }) => kind === 'product'));
}

function addSale(rows: HistoryRows, { random }: Shop, { products, ...visit }: Visit) {
  const id = random.nextUuid();
  const lines = products.map((product) => ({
    productId: product.id,
    nameSnapshot: product.name,
    unitPrice: product.price,
    qty: 1,
  }));
  const discount = random.nextBoolean(0.15) ? 500 : 0;
  const payMethod = random.pickItem(['cash', 'cash', 'card', 'card', 'other'] as const);
  rows.sales.push({
    id,
    ...visit,
    discount,
    total: calculateSaleTotal(lines, discount),
    payMethod,
  });
  rows.saleLines.push(...lines.map((line, position) => ({ saleId: id, position, ...line })));
}

function addChart(rows: HistoryRows, shop: Shop, customerId: string, visit: Visit) {
  const { pickItem, nextUuid } = shop.random;
  const texts = TEXTS[shop.language];
  const timestamp = toInstant(visit.date, visit.time).toISOString();
  rows.charts.push({
    id: nextUuid(),
    customerId,
    date: visit.date,
    template: 'beauty',
    fields: {
      menu: visit.products.map(({ name }) => name).join(', '),
      formula: pickItem(texts.formulas),
      condition: pickItem(texts.conditions),
      nextSuggestion: pickItem(texts.suggestions),
    },
    body: [...new Set([pickItem(texts.notes), pickItem(texts.notes)])].join(' '),
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

function pickStatus({ random, now }: Shop, date: LocalDate, end: number): ReservationStatus {
  if (random.nextBoolean(0.04)) return 'cancelled';
  if (toInstant(date, end) > now) return 'booked';
  return random.nextBoolean(0.015) ? 'noshow' : 'completed';
}

/** Adds one reservation for each of `customerIds`, with the sales and charts of those that ended. */
export function addWorkingDay(
  rows: HistoryRows,
  shop: Shop,
  date: LocalDate,
  customerIds: string[],
) {
  const { random } = shop;
  const slotLength = Math.floor(OPEN_MINUTE_COUNT / customerIds.length / 15) * 15;

  customerIds.forEach((customerId, slotIndex) => {
    const menu = random.pickItem(MENUS);
    const products = shop.products.filter((_, productIndex) => menu.includes(productIndex));
    const start = OPENING_MINUTE + slotIndex * slotLength + 30 * random.nextInteger(0, 2);
    const end = start + products.reduce((sum, product) => sum + (product.durationMin ?? 0), 0);
    const status = pickStatus(shop, date, end);
    const reservationId = random.nextUuid();
    const memo = random.nextBoolean(0.1)
      ? random.pickItem(TEXTS[shop.language].reservationMemos)
      : null;

    rows.reservations.push({ id: reservationId, customerId, date, start, end, status, memo });
    rows.reservationItems.push(
      ...products.map(({ id }, position) => ({ reservationId, position, productId: id })),
    );

    const visit = { customerId, reservationId, date, time: end, products };
    if (status === 'completed') {
      const retailProducts = random.nextBoolean(0.15) ? [pickRetailProduct(shop)] : [];
      addSale(rows, shop, { ...visit, products: [...products, ...retailProducts] });
    } else if (toInstant(date, end) <= shop.now) {
      // A walk-in takes the freed time, which keeps the counts of reservations and sales equal.
      const walkIn = { customerId: null, reservationId: null, products: [pickRetailProduct(shop)] };
      addSale(rows, shop, { ...visit, ...walkIn });
    }
    if (toInstant(date, end) <= shop.now && random.nextBoolean(shop.chartRatio)) {
      addChart(rows, shop, customerId, visit);
    }
  });
}
