import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useToday } from '@/hooks/useClock';
import { routes } from '@/navigation/routes';
import { useCountOpenReservationsQuery } from '@/store/api/scheduleApi';

export function OpenReservationsNotice() {
  const { t } = useTranslation();
  const { data: count = 0 } = useCountOpenReservationsQuery(useToday());
  if (count === 0) return null;
  return (
    <Notice
      tone="info"
      icon="history"
      message={t('calendar.open.notice', { count })}
      action={{
        label: t('calendar.open.review'),
        onPress: () => router.navigate(routes.openReservations),
      }}
    />
  );
}
