import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { FieldButton } from '@/components/common/FieldButton';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import type { CustomItem } from '@/domain/customItem';

// The numeric keypads of iOS have no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CustomValueFieldProps {
  item: CustomItem;
  /** The field's text, as `toCustomFormValues` makes it; empty for no value. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

function YesNoField({ item: { label }, value, onChange }: CustomValueFieldProps) {
  const { t } = useTranslation();
  const options = [
    { text: 'true', name: t('customItem.yes') },
    { text: 'false', name: t('customItem.no') },
  ];
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 rounded-field border border-border bg-card px-3 py-1">
      <Text className="flex-1">{label}</Text>
      {options.map(({ text, name }) => (
        <Chip
          key={text}
          label={name}
          accessibilityLabel={t('common.labelWithValue', { label, value: name })}
          isSelected={value === text}
          onPress={() => onChange(value === text ? '' : text)}
        />
      ))}
    </View>
  );
}

function ChoiceField({ item: { label, choices }, value, onChange, error }: CustomValueFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The customer's stored value stays selectable after its choice was removed from the item.
  const [initialValue] = useState(value);
  const options = [...new Set([...choices, initialValue])]
    .filter((choice) => choice !== '')
    .map((choice) => ({ value: choice, label: choice }));
  return (
    <>
      <FieldButton
        label={label}
        valueText={value || null}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange('')}
        error={error}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The input that fits the item's type. */
export function CustomValueField(props: CustomValueFieldProps) {
  const { item, value, onChange, error } = props;
  switch (item.type) {
    case 'yesno':
      return <YesNoField {...props} />;
    case 'choice':
      return <ChoiceField {...props} />;
    case 'date':
      return (
        <DateField
          label={item.label}
          value={value || null}
          onChange={onChange}
          onClear={() => onChange('')}
          error={error}
        />
      );
    case 'text':
    case 'number':
      return (
        <TextField
          label={item.label}
          defaultValue={value}
          onChangeText={onChange}
          keyboardType={item.type === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
          error={error}
        />
      );
  }
}
