import { useTranslation } from 'react-i18next';

import { roundDuration } from '@/domain/duration';

/** Returns a function that words a number of days, such as "6 weeks". */
export function useFormatDuration() {
  const { t } = useTranslation();
  return function formatDuration(dayCount: number): string {
    const { unit, count } = roundDuration(dayCount);
    return t(`customer.duration.${unit}`, { count });
  };
}
