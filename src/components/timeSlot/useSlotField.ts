import { useState } from 'react';

import type { LocalDate } from '@/domain/date';
import type { RepeatChange } from '@/domain/repeat';
import type { MinuteOfDay, TimeRange } from '@/domain/time';
import { createTimeRange, type RepeatingSlot } from '@/domain/timeSlot';

interface SlotFieldOptions {
  value: RepeatingSlot;
  onChange: (slot: RepeatingSlot) => void;
}

/** The end follows the start and the duration until the owner edits it. */
export function useSlotField({ value: slot, onChange }: SlotFieldOptions) {
  const [isEndEdited, setIsEndEdited] = useState(false);
  // The part of the duration that the 24:00 limit cuts off, which an earlier start restores.
  const [overflowMinutes, setOverflowMinutes] = useState(0);

  function applyDuration(start: MinuteOfDay, durationMinutes: number) {
    const range = createTimeRange(start, durationMinutes);
    setOverflowMinutes(start + durationMinutes - range.end);
    onChange({ ...slot, ...range });
  }

  return {
    slot,
    changeDate: (date: LocalDate) => onChange({ ...slot, date }),
    changeRepeat: (repeat: RepeatChange) => onChange({ ...slot, repeat }),
    changeStart: (start: MinuteOfDay) => {
      if (isEndEdited) onChange({ ...slot, start });
      else applyDuration(start, slot.end - slot.start + overflowMinutes);
    },
    changeEnd: (end: MinuteOfDay) => {
      setIsEndEdited(true);
      onChange({ ...slot, end });
    },
    suggestDuration: (minutes: number) => {
      if (!isEndEdited) applyDuration(slot.start, minutes);
    },
    replaceRange: ({ start, end }: TimeRange) => {
      setIsEndEdited(end <= start);
      applyDuration(start, end - start);
    },
  };
}

export type SlotField = ReturnType<typeof useSlotField>;
