import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/date';
import { isAllDay } from '@/domain/schedule';
import { formatTimeRange } from '@/domain/time';
import type { Overlap } from '@/domain/timeSlot';

import { useFormatDate } from './useFormatDate';

const MAX_NAMED_OVERLAP_COUNT = 2;
// Two names of the maximum length would make the snackbar cover half of a small screen.
const MAX_TITLE_LENGTH = 24;

function truncateTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

export function useOverlapText() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();

  function describeOverlap(overlap: Overlap, shownDate: LocalDate): string {
    const time = isAllDay(overlap) ? t('reservation.overlap.allDay') : formatTimeRange(overlap);
    return t('reservation.overlap.item', {
      title: truncateTitle(overlap.title) || t('common.deletedCustomer'),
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
