import { useState } from 'react';

import { getToday, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/date';
import { useFormatDate } from '@/hooks/useFormatDate';

import { DateTimePrompt } from './DateTimePrompt';
import { FieldButton } from './FieldButton';

interface DateFieldProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClear?: () => void;
  error?: string;
  className?: string;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { formatWeekdayDate } = useFormatDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={value && formatWeekdayDate(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePrompt
          mode="date"
          label={fieldProps.label}
          initialValue={parseLocalDate(value ?? getToday())}
          onSelect={(instant) => onChange(toLocalDate(instant))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
