import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSerialQueue } from '@/db/serialQueue';
import { reconcileReminders } from '@/services/reminders';
import {
  invalidateReminders,
  useGetNotificationPermissionQuery,
  useListUpcomingRemindersQuery,
} from '@/store/api/reminderApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPasscodeSettings } from '@/store/lockSlice';

import { useAdapters } from './useAdapters';
import { useAppStateChange } from './useAppStateChange';
import { useLanguage } from './useLanguage';
import { useSnackbar } from './useSnackbar';

/**
 * Keeps the device's schedule equal to the database. The queries refetch whenever a reservation or
 * a customer changes and on foreground, so no other code schedules or cancels a notification.
 */
export function useReminderReconciliation(): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { notifier } = useAdapters();
  const { showWarning } = useSnackbar();
  const dispatch = useAppDispatch();
  const isNameHidden = useAppSelector(selectPasscodeSettings).isEnabled;
  const { data: reminders } = useListUpcomingRemindersQuery();
  // Changes on each foreground, which covers a new time zone and retries an earlier failure.
  const { data: permission, fulfilledTimeStamp: permissionReadAt } =
    useGetNotificationPermissionQuery();
  // Overlapping runs could let an older schedule overwrite a newer one.
  const [runSerially] = useState(createSerialQueue);

  useAppStateChange((appState) => {
    if (appState === 'active') dispatch(invalidateReminders());
  });

  useEffect(() => {
    if (reminders === undefined) return;
    const options = { t, language, isNameHidden };
    runSerially(() => reconcileReminders(notifier, reminders, options)).catch(() =>
      showWarning(t('reminder.schedulingFailed')),
    );
  }, [
    runSerially,
    notifier,
    reminders,
    permission,
    permissionReadAt,
    t,
    language,
    isNameHidden,
    showWarning,
  ]);
}
