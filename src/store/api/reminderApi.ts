import { listUpcomingReminders } from '@/db/reminderRepository';
import type { NotificationPermission, Reminder } from '@/domain/reminder';

import { baseApi, createQueryFn } from './baseApi';

const reminderApi = baseApi.enhanceEndpoints({ addTagTypes: ['Reminder'] }).injectEndpoints({
  endpoints: (build) => ({
    listUpcomingReminders: build.query<Reminder[], void>({
      queryFn: createQueryFn(({ database }) => listUpcomingReminders(database, new Date())),
      providesTags: ['Reminder', 'Reservation', 'Customer'],
    }),
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: createQueryFn(({ adapters }) => adapters.notifier.getPermission()),
      providesTags: ['Reminder'],
    }),
  }),
});

/** Returns the action to dispatch after the clock or the notification permission has changed. */
export function invalidateReminders() {
  return reminderApi.util.invalidateTags(['Reminder']);
}

export const { useListUpcomingRemindersQuery, useGetNotificationPermissionQuery } = reminderApi;
