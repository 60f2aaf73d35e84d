import type { TFunction } from 'i18next';

import type { Notifier } from '@/adapters/notifier';
import type { Language } from '@/domain/preferences';
import { getReminderInstant, type Reminder, type ReminderNotification } from '@/domain/reminder';
import { formatTimeRange } from '@/domain/time';
import { formatDate } from '@/i18n/formatDate';

interface NotificationOptions {
  t: TFunction;
  language: Language;
  isNameHidden: boolean;
}

function buildNotification(
  reminder: Reminder,
  { t, language, isNameHidden }: NotificationOptions,
): ReminderNotification {
  const { reservationId, customerName, date, start, reminderMinutes } = reminder;
  return {
    reservationId,
    triggerAt: getReminderInstant(date, start, reminderMinutes),
    title: isNameHidden
      ? t('reminder.notification.anonymousTitle')
      : t('reminder.notification.customerTitle', { name: customerName }),
    body: t(`reminder.notification.body.minutes${reminderMinutes}`, {
      date: formatDate(date, 'weekdayMonthDay', language),
      time: formatTimeRange(reminder),
    }),
  };
}

/**
 * Makes the device's pending notifications equal to `reminders`. It schedules unchanged ones again,
 * because Android drops an app's alarms on a force stop while the library still lists them.
 */
export async function reconcileReminders(
  notifier: Notifier,
  reminders: Reminder[],
  options: NotificationOptions,
): Promise<void> {
  const isPermitted = (await notifier.getPermission()) === 'granted';
  const notifications = reminders
    .map((reminder) => buildNotification(reminder, options))
    .filter(({ triggerAt }) => isPermitted && triggerAt > new Date());

  // Cancelling comes first, so that the count never exceeds the system's limit.
  const expectedIds = new Set(notifications.map(({ reservationId }) => reservationId));
  const obsoleteIds = (await notifier.listScheduledIds()).filter((id) => !expectedIds.has(id));
  for (const notificationId of obsoleteIds) await notifier.cancel(notificationId);
  if (notifications.length === 0) return;

  await notifier.registerChannel(options.t('reminder.channelName'));
  const results = await Promise.allSettled(
    notifications.map((notification) => notifier.schedule(notification)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw new Error('Notifier.schedule failed', { cause: failure.reason });
}
