import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PAY_METHODS } from '@/domain/sale';

import { isOneOf, isValidDate } from './constraints';
import { customers } from './customers';
import { products } from './products';
import { reservations } from './reservations';

export const sales = sqliteTable(
  'sales',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    time: integer('time_minute').notNull(),
    customerId: text().references(() => customers.id),
    reservationId: text()
      .unique('sales_reservation_unique')
      .references(() => reservations.id, { onDelete: 'set null' }),
    discount: integer().notNull(),
    total: integer().notNull(),
    payMethod: text({ enum: PAY_METHODS }).notNull(),
  },
  (table) => [
    // Both indexes cover their aggregate queries, so that totals never read the table.
    index('sales_date_index').on(table.date, table.time, table.id, table.total, table.customerId),
    index('sales_customer_index').on(table.customerId, table.date, table.time, table.total),
    check('sales_date_check', isValidDate(table.date)),
    check('sales_time_check', sql`${table.time} between 0 and 1439`),
    check('sales_amount_check', sql`${table.discount} >= 0 and ${table.total} >= 0`),
    check('sales_pay_method_check', isOneOf(table.payMethod, PAY_METHODS)),
  ],
);

export const saleLines = sqliteTable(
  'sale_lines',
  {
    saleId: text()
      .notNull()
      .references(() => sales.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    productId: text().references(() => products.id),
    nameSnapshot: text().notNull(),
    unitPrice: integer().notNull(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.saleId, table.position] }),
    // Covers the breakdown by item.
    index('sale_lines_breakdown_index').on(
      table.saleId,
      table.productId,
      table.nameSnapshot,
      table.unitPrice,
      table.qty,
    ),
    check('sale_lines_amount_check', sql`${table.unitPrice} >= 0 and ${table.qty} >= 1`),
  ],
);
