import { useState } from 'react';

import {
  formatTime,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
  type MinuteOfDay,
} from '@/domain/time';

import { DateTimePrompt } from './DateTimePrompt';
import { FieldButton } from './FieldButton';

// The picker needs a date, and every minute exists on this one: it has no daylight saving change.
const PICKER_DATE = '2024-01-10';

interface TimeFieldProps {
  label: string;
  value: MinuteOfDay;
  onChange: (minute: MinuteOfDay) => void;
  /** The picker cannot express 24:00, so an end time of 00:00 means minute 1440. */
  isEndTime?: boolean;
  isInvalid?: boolean;
  className?: string;
}

export function TimeField({ value, onChange, isEndTime = false, ...fieldProps }: TimeFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTime(instant: Date) {
    const minute = toMinuteOfDay(instant);
    onChange(isEndTime && minute === 0 ? MINUTES_PER_DAY : minute);
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={formatTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePrompt
          mode="time"
          label={fieldProps.label}
          initialValue={toInstant(PICKER_DATE, value)}
          onSelect={selectTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
