import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/date';
import { getHolidayName } from '@/domain/holiday';
import type { ScheduledReservation, ScheduleEntry } from '@/domain/schedule';
import { formatTimeRange } from '@/domain/time';
import { isAllDayBlockedTime } from '@/domain/timetable';
import { useLanguage } from '@/hooks/useLanguage';

type OptionalText = string | false | null | undefined;

/** The wording that the month grid, the agenda and the timetable share. */
export function useScheduleText() {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(() => {
    const joinDetails = (parts: OptionalText[]) =>
      parts.filter(Boolean).join(t('calendar.detailSeparator'));
    const joinList = (parts: OptionalText[]) =>
      parts.filter(Boolean).join(t('common.listSeparator'));
    const formatProducts = ({ productNames }: ScheduledReservation) => joinList(productNames);
    const formatEntryTime = (entry: ScheduleEntry) =>
      isAllDayBlockedTime(entry) ? t('calendar.allDay') : formatTimeRange(entry);
    const getEntryTitle = (entry: ScheduleEntry) =>
      entry.kind === 'blockedTime'
        ? entry.title
        : (entry.customerName ?? t('common.deletedCustomer'));

    /** Returns the accessible name of the entry's row or block. */
    function describeEntry(entry: ScheduleEntry): string {
      const details =
        entry.kind === 'blockedTime'
          ? [t('calendar.blockedTime')]
          : [
              formatProducts(entry),
              t(`common.status.${entry.status}`),
              entry.isFirstVisit && t('calendar.firstVisit'),
            ];
      return joinList([getEntryTitle(entry), formatEntryTime(entry), ...details]);
    }

    return {
      joinDetails,
      joinList,
      formatProducts,
      getEntryTitle,
      describeEntry,
      getHolidayText: (date: LocalDate) => getHolidayName(date)?.[language],
      formatReservationCount: (count: number) =>
        count === 0 ? t('calendar.noReservations') : t('calendar.reservationCount', { count }),
    };
  }, [t, language]);
}
