import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CHART_TEMPLATES, type ChartFields } from '@/domain/chart';

import { isOneOf, isValidDate } from './constraints';
import { customers } from './customers';

export const charts = sqliteTable(
  'charts',
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    date: text().notNull(),
    template: text({ enum: CHART_TEMPLATES }).notNull(),
    fields: text({ mode: 'json' }).$type<ChartFields>().notNull(),
    body: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('charts_customer_index').on(table.customerId, table.date, table.createdAt),
    index('charts_date_index').on(table.date),
    check('charts_date_check', isValidDate(table.date)),
    check('charts_template_check', isOneOf(table.template, CHART_TEMPLATES)),
  ],
);

export const chartPhotos = sqliteTable(
  'chart_photos',
  {
    chartId: text()
      .notNull()
      .references(() => charts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    photoHash: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.chartId, table.position] }),
    index('chart_photos_hash_index').on(table.photoHash),
    check('chart_photos_position_check', sql`${table.position} between 0 and 5`),
  ],
);

/** Normalized text derived from each chart. `customerId` is repeated so that a scan needs no join. */
export const chartSearch = sqliteTable(
  'chart_search',
  {
    chartId: text()
      .primaryKey()
      .references(() => charts.id, { onDelete: 'cascade' }),
    customerId: text().notNull(),
    content: text().notNull(),
  },
  (table) => [index('chart_search_customer_index').on(table.customerId)],
);
