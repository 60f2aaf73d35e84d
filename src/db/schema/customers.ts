import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GENDERS } from '@/domain/customer';
import { CUSTOM_ITEM_TYPES, type CustomValue } from '@/domain/customItem';

import { isOneOf } from './constraints';

/** A deleted customer keeps an erased row, to which past reservations and sales refer. */
export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameReading: text(),
    phone: text(),
    email: text(),
    birthday: text(),
    gender: text({ enum: GENDERS }).notNull().default('unset'),
    address: text(),
    memo: text(),
    alertNote: text(),
    photoHash: text(),
    /** The normalized reading, or the normalized name without a reading. */
    sortKey: text().notNull(),
    importedLastVisitDate: text(),
    lastVisitDate: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('customers_sort_key_index').on(table.deleted, table.sortKey, table.id),
    index('customers_last_visit_index').on(
      table.deleted,
      sql`last_visit_date desc`,
      table.sortKey,
      table.id,
    ),
    index('customers_photo_index')
      .on(table.photoHash)
      .where(sql`photo_hash is not null`),
    check('customers_name_check', sql`${table.deleted} or ${table.name} <> ''`),
    check('customers_gender_check', isOneOf(table.gender, GENDERS)),
  ],
);

/** Normalized text derived from each customer that is not deleted. */
export const customerSearch = sqliteTable(
  'customer_search',
  {
    customerId: text()
      .primaryKey()
      .references(() => customers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    reading: text().notNull(),
    /** Every searchable field, including the name, the reading and custom values. */
    profile: text().notNull(),
  },
  (table) => [
    index('customer_search_name_index').on(table.name),
    index('customer_search_reading_index').on(table.reading),
  ],
);

export const tags = sqliteTable('tags', {
  id: text().primaryKey(),
  name: text().notNull().unique(),
  color: text().notNull(),
});

export const customerTags = sqliteTable(
  'customer_tags',
  {
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.tagId] }),
    index('customer_tags_tag_index').on(table.tagId, table.customerId),
  ],
);

export const customItems = sqliteTable(
  'custom_items',
  {
    id: text().primaryKey(),
    label: text().notNull(),
    type: text({ enum: CUSTOM_ITEM_TYPES }).notNull(),
    choices: text({ mode: 'json' }).$type<string[]>().notNull(),
    order: integer('position').notNull(),
    active: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [check('custom_items_type_check', isOneOf(table.type, CUSTOM_ITEM_TYPES))],
);

export const customValues = sqliteTable(
  'custom_values',
  {
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    itemId: text()
      .notNull()
      .references(() => customItems.id),
    value: text({ mode: 'json' }).$type<CustomValue>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.itemId] }),
    index('custom_values_item_index').on(table.itemId),
  ],
);
