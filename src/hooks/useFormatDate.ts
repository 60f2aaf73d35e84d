import { useMemo } from 'react';

import { getToday, type LocalDate } from '@/domain/date';
import { formatDate, type DateStyle } from '@/i18n/formatDate';

import { useLanguage } from './useLanguage';

function isInCurrentYear(date: LocalDate): boolean {
  return date.slice(0, 4) === getToday().slice(0, 4);
}

export function useFormatDate() {
  const language = useLanguage();
  return useMemo(
    () => ({
      formatDate: (date: LocalDate, style: DateStyle) => formatDate(date, style, language),
      /** "Jan 14", with the year when it is not the current one. */
      formatShortDate: (date: LocalDate) =>
        formatDate(date, isInCurrentYear(date) ? 'monthDay' : 'full', language),
      /** "Thu, Jan 14", with the year when it is not the current one. */
      formatWeekdayDate: (date: LocalDate) =>
        formatDate(date, isInCurrentYear(date) ? 'weekdayMonthDay' : 'weekdayFull', language),
    }),
    [language],
  );
}
