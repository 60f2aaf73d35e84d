import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PRODUCT_KINDS } from '@/domain/product';

import { isOneOf } from './constraints';

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    kind: text({ enum: PRODUCT_KINDS }).notNull(),
    price: integer().notNull(),
    durationMin: integer(),
    category: text(),
    hidden: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('products_kind_check', isOneOf(table.kind, PRODUCT_KINDS)),
    check('products_price_check', sql`${table.price} between 0 and 9999999`),
  ],
);
