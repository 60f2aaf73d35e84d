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
  // Kept apart from the slot, whose end is limited to 24:00. Null once the end has been edited.
  const [duration, setDuration] = useState<number | null>(slot.end - slot.start);

  return {
    slot,
    changeDate: (date: LocalDate) => onChange({ ...slot, date }),
    changeRepeat: (repeat: RepeatChange) => onChange({ ...slot, repeat }),
    changeStart: (start: MinuteOfDay) =>
      onChange({ ...slot, ...(duration === null ? { start } : createTimeRange(start, duration)) }),
    changeEnd: (end: MinuteOfDay) => {
      setDuration(null);
      onChange({ ...slot, end });
    },
    suggestDuration: (minutes: number) => {
      if (duration === null) return;
      setDuration(minutes);
      onChange({ ...slot, ...createTimeRange(slot.start, minutes) });
    },
    replaceRange: ({ start, end }: TimeRange) => {
      setDuration(end > start ? end - start : null);
      onChange({ ...slot, start, end });
    },
  };
}

export type SlotField = ReturnType<typeof useSlotField>;
