import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import {
  listBirthYearSuggestions,
  type BirthdayParts,
  type BirthYearSuggestion,
} from '@/domain/birthdayForm';

interface BirthdayFieldProps {
  value: BirthdayParts;
  onChange: (parts: BirthdayParts) => void;
  error?: string;
}

/** Typed digits reach a distant year faster than a date picker, and let the year stay empty. */
export function BirthdayField({ value, onChange, error }: BirthdayFieldProps) {
  const { t } = useTranslation();
  // Remounts the uncontrolled year input when a suggestion replaces its text.
  const [yearInputKey, setYearInputKey] = useState(0);
  const label = t('customer.fields.birthday');
  const suggestions = listBirthYearSuggestions(value.year, new Date().getFullYear());

  function getInputProps(part: keyof BirthdayParts) {
    const partLabel = t(`customer.birthday.${part}`);
    return {
      label: partLabel,
      'aria-label': t('common.labelWithValue', { label, value: partLabel }),
      inputMode: 'numeric',
      defaultValue: value[part],
      onChangeText: (text: string) => onChange({ ...value, [part]: text }),
    } as const;
  }

  function describeSuggestion({ year, eraYear }: BirthYearSuggestion): string {
    if (!eraYear) return String(year);
    const era = t(`customer.birthday.eras.${eraYear.era}`);
    return t('customer.birthday.eraYear', { era, eraYear: eraYear.count, year });
  }

  function selectYear(year: number) {
    onChange({ ...value, year: String(year) });
    setYearInputKey(yearInputKey + 1);
  }

  return (
    <View>
      <Text variant="secondary" color={error ? 'danger' : 'muted'} className="px-1 pb-1">
        {label}
      </Text>
      <View className="flex-row gap-2">
        <TextField
          key={yearInputKey}
          {...getInputProps('year')}
          placeholder={t('customer.birthday.optional')}
          className="flex-[3]"
        />
        <TextField {...getInputProps('month')} className="flex-[2]" />
        <TextField {...getInputProps('day')} className="flex-[2]" />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((suggestion) => (
          <Chip
            key={describeSuggestion(suggestion)}
            label={describeSuggestion(suggestion)}
            onPress={() => selectYear(suggestion.year)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
