import { and, eq, gt, gte, sql } from 'drizzle-orm';

import { toLocalDate } from '@/domain/date';
import { MAX_SCHEDULED_REMINDERS, type Reminder } from '@/domain/reminder';
import type { ReminderOffset } from '@/domain/reservation';
import { MINUTES_PER_DAY, toMinuteOfDay } from '@/domain/time';

import type { Queryable } from './database';
import { customers } from './schema/customers';
import { reservations } from './schema/reservations';

/** Returns the first MAX_SCHEDULED_REMINDERS reminders that are due after `now`, soonest first. */
export function listUpcomingReminders(database: Queryable, now: Date): Promise<Reminder[]> {
  const today = toLocalDate(now);
  // Minutes from the start of today; NULL, and thus filtered out, without a reminder.
  const triggerMinute = sql`(julianday(${reservations.date}) - julianday(${today})) * ${MINUTES_PER_DAY}
    + ${reservations.start} - ${reservations.reminderMinutes}`;

  return database
    .select({
      reservationId: reservations.id,
      customerName: customers.name,
      date: reservations.date,
      start: reservations.start,
      end: reservations.end,
      reminderMinutes: sql<ReminderOffset>`${reservations.reminderMinutes}`,
    })
    .from(reservations)
    .innerJoin(customers, eq(customers.id, reservations.customerId))
    .where(
      and(
        eq(reservations.status, 'booked'),
        gte(reservations.date, today),
        gt(triggerMinute, toMinuteOfDay(now)),
      ),
    )
    .orderBy(triggerMinute)
    .limit(MAX_SCHEDULED_REMINDERS);
}
