import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/domain/date';
import { formatTime, toMinuteOfDay } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';

export function useFormatInstant() {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatDate();
  const appendTime = (date: string, instant: Date) =>
    t('backup.dateTime', { date, time: formatTime(toMinuteOfDay(instant)) });

  return {
    /** "Jan 11, 2027, 20:15" */
    formatFullInstant: (instant: Date) =>
      appendTime(formatDate(toLocalDate(instant), 'full'), instant),
    /** "Jan 11, 20:15", with the year when it is not the current one. */
    formatShortInstant: (instant: Date) =>
      appendTime(formatShortDate(toLocalDate(instant)), instant),
  };
}
