import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { toInstant } from '@/domain/time';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useGetNotificationPermissionQuery } from '@/store/api/reminderApi';

/** Explains why a reminder due at `triggerAt` will not be delivered; renders nothing if it will. */
export function ReminderNotice({ triggerAt }: { triggerAt: Date }) {
  const { t } = useTranslation();
  const { deniedHint } = useReminderPermission();
  const { data: permission } = useGetNotificationPermissionQuery();
  const hasPassed = triggerAt <= toInstant(useToday(), useCurrentMinute());

  if (!hasPassed && permission !== 'denied') return null;
  return (
    <View className="pb-3">
      {hasPassed ? (
        <Notice tone="accent" icon="clock-alert-outline" message={t('reminder.timePassed')} />
      ) : (
        <Notice tone="accent" icon="bell-off-outline" {...deniedHint} />
      )}
    </View>
  );
}
