import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/date';
import { isAllDay } from '@/domain/schedule';
import { formatTimeRange } from '@/domain/time';
import type { Overlap } from '@/domain/timeSlot';

import { useFormatDate } from './useFormatDate';

const MAX_NAMED_OVERLAP_COUNT = 2;

export function useOverlapText() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();

  function describeOverlap(overlap: Overlap, shownDate: LocalDate): string {
    const time = isAllDay(overlap) ? t('reservation.overlap.allDay') : formatTimeRange(overlap);
    return t('reservation.overlap.item', {
      title: overlap.title || t('common.deletedCustomer'),
      time: overlap.date === shownDate ? time : `${formatShortDate(overlap.date)} ${time}`,
    });
  }

  /** Returns undefined without overlaps. One that is not on `shownDate` is named with its date. */
  return function getOverlapText(overlaps: Overlap[], shownDate: LocalDate): string | undefined {
    if (overlaps.length === 0) return undefined;
    const items = overlaps
      .slice(0, MAX_NAMED_OVERLAP_COUNT)
      .map((overlap) => describeOverlap(overlap, shownDate))
      .join(t('reservation.overlap.separator'));
    const count = overlaps.length - MAX_NAMED_OVERLAP_COUNT;
    return count > 0
      ? t('reservation.overlap.warningWithMore', { items, count })
      : t('reservation.overlap.warning', { items });
  };
}
