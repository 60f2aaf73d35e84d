import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { ReminderOffset } from '@/domain/reservation';
import { invalidateReminders } from '@/store/api/reminderApi';
import { useAppDispatch } from '@/store/hooks';

import { useAdapters } from './useAdapters';
import type { SnackbarAction } from './useSnackbar';

interface ReminderHint {
  message: string;
  action?: SnackbarAction;
}

export function useReminderPermission() {
  const { t } = useTranslation();
  const { notifier } = useAdapters();
  const dispatch = useAppDispatch();

  const deniedHint: ReminderHint = {
    message: t('reminder.permissionDenied'),
    action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
  };

  /** Resolves to a hint when reminders cannot be delivered. It never rejects. */
  async function requestPermission(): Promise<ReminderHint | null> {
    try {
      await notifier.registerChannel(t('reminder.channelName'));
      const isGranted = await notifier.requestPermission();
      dispatch(invalidateReminders());
      return isGranted ? null : deniedHint;
    } catch {
      return { message: t('reminder.schedulingFailed') };
    }
  }

  /** For use after saving a reservation: asks only if it has a reminder. */
  async function requestPermissionForReminder(reminderMinutes: ReminderOffset | null) {
    return reminderMinutes === null ? null : requestPermission();
  }

  return { deniedHint, requestPermission, requestPermissionForReminder };
}
