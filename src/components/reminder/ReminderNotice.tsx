import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { toInstant } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useGetNotificationPermissionQuery } from '@/store/api/reminderApi';

// From Android 14, exact alarms are off by default, and expo-notifications cannot read the setting.
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;
const EXACT_ALARM_SETTINGS_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/** Explains why a reminder due at `triggerAt` may not arrive on time; otherwise renders nothing. */
export function ReminderNotice({ triggerAt }: { triggerAt: Date }) {
  const { t } = useTranslation();
  const { deniedHint } = useReminderPermission();
  const { data: permission } = useGetNotificationPermissionQuery();
  const hasPassed = triggerAt <= toInstant(useToday(), useCurrentMinute());
  const openAlarmSettings = useAction(() => Linking.sendIntent(EXACT_ALARM_SETTINGS_INTENT));

  function renderNotice() {
    if (hasPassed) {
      return <Notice tone="accent" icon="clock-alert-outline" message={t('reminder.timePassed')} />;
    }
    if (permission === 'denied') {
      return <Notice tone="accent" icon="bell-off-outline" {...deniedHint} />;
    }
    if (Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL) {
      const action = { label: t('common.openSettings'), onPress: openAlarmSettings.run };
      return (
        <Notice tone="neutral" icon="alarm" message={t('reminder.exactAlarms')} action={action} />
      );
    }
    return null;
  }

  const notice = renderNotice();
  return notice && <View className="pb-3">{notice}</View>;
}
