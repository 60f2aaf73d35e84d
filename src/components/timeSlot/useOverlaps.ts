import { skipToken } from '@reduxjs/toolkit/query';

import { getTimeRangeError, type Overlap, type TimeSlot } from '@/domain/timeSlot';
import { useListOverlapsQuery } from '@/store/api/occurrenceApi';

/** Returns what a form's unsaved `slots` overlap. Slots with an invalid time overlap nothing. */
export function useOverlaps(slots: TimeSlot[], excludedIds: string[]): Overlap[] {
  const validSlots = slots.filter((slot) => !getTimeRangeError(slot));
  const isSkipped = validSlots.length === 0;
  const { data = [] } = useListOverlapsQuery(
    isSkipped ? skipToken : { slots: validSlots, excludedIds },
  );
  return isSkipped ? [] : data;
}
