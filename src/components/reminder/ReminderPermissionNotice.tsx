import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import {
  useGetNotificationPermissionQuery,
  useListUpcomingRemindersQuery,
} from '@/store/api/reminderApi';

/** Renders only while upcoming reminders lack permission, as after a restore on a new phone. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const { deniedHint, requestPermission } = useReminderPermission();
  const { data: reminders = [] } = useListUpcomingRemindersQuery();
  const { data: permission = 'granted' } = useGetNotificationPermissionQuery();
  if (reminders.length === 0 || permission === 'granted') return null;

  const requestHint = {
    message: t('reminder.permissionRequired'),
    action: { label: t('reminder.allow'), onPress: () => void requestPermission() },
  };
  const hint = permission === 'denied' ? deniedHint : requestHint;
  return <Notice tone="accent" icon="bell-off-outline" {...hint} />;
}
