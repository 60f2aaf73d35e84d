import { Notice } from '@/components/common/Notice';
import type { LocalDate } from '@/domain/date';
import type { Overlap } from '@/domain/timeSlot';
import { useOverlapText } from '@/hooks/useOverlapText';

export function OverlapNotice({
  overlaps,
  shownDate,
}: {
  overlaps: Overlap[];
  shownDate: LocalDate;
}) {
  const getOverlapText = useOverlapText();
  const message = getOverlapText(overlaps, shownDate);
  return message ? <Notice tone="accent" icon="alert-outline" message={message} /> : null;
}
