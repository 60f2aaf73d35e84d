import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REMINDER_OFFSETS, RESERVATION_STATUSES, type ReminderOffset } from '@/domain/reservation';

import { isOneOf, isValidDate, isValidTimeRange } from './constraints';
import { customers } from './customers';
import { products } from './products';

/** The repeat rule shared by the reservations or blocked times that refer to it. */
export const series = sqliteTable(
  'series',
  {
    id: text().primaryKey(),
    anchorDate: text().notNull(),
    intervalUnit: text({ enum: ['week', 'month'] }).notNull(),
    intervalCount: integer().notNull(),
  },
  (table) => [
    check('series_anchor_date_check', isValidDate(table.anchorDate)),
    check('series_interval_unit_check', isOneOf(table.intervalUnit, ['week', 'month'])),
    check('series_interval_count_check', sql`${table.intervalCount} between 1 and 8`),
  ],
);

export const reservations = sqliteTable(
  'reservations',
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id),
    date: text().notNull(),
    start: integer('start_minute').notNull(),
    end: integer('end_minute').notNull(),
    memo: text(),
    status: text({ enum: RESERVATION_STATUSES }).notNull(),
    reminderMinutes: integer().$type<ReminderOffset>(),
    seriesId: text().references(() => series.id),
  },
  (table) => [
    index('reservations_date_index').on(table.date, table.start, table.status),
    index('reservations_customer_index').on(table.customerId, table.date, table.start),
    index('reservations_status_index').on(table.status, table.date, table.start),
    index('reservations_series_index')
      .on(table.seriesId, table.date)
      .where(sql`series_id is not null`),
    check('reservations_date_check', isValidDate(table.date)),
    check('reservations_time_check', isValidTimeRange(table.start, table.end)),
    check('reservations_status_check', isOneOf(table.status, RESERVATION_STATUSES)),
    check('reservations_reminder_check', isOneOf(table.reminderMinutes, REMINDER_OFFSETS)),
  ],
);

export const reservationItems = sqliteTable(
  'reservation_items',
  {
    reservationId: text()
      .notNull()
      .references(() => reservations.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    productId: text()
      .notNull()
      .references(() => products.id),
  },
  (table) => [primaryKey({ columns: [table.reservationId, table.position] })],
);

export const blockedTimes = sqliteTable(
  'blocked_times',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    date: text().notNull(),
    start: integer('start_minute').notNull(),
    end: integer('end_minute').notNull(),
    seriesId: text().references(() => series.id),
  },
  (table) => [
    index('blocked_times_date_index').on(table.date, table.start),
    index('blocked_times_series_index').on(table.seriesId, table.date),
    check('blocked_times_date_check', isValidDate(table.date)),
    check('blocked_times_time_check', isValidTimeRange(table.start, table.end)),
  ],
);
