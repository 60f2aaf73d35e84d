import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Language } from '@/domain/preferences';

/** On Android the picker is a dialog that confirms with `onChange`; elsewhere it renders inline. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  language: Language;
  /** Applies to the inline picker; Android's dialog takes its accent from the app configuration. */
  accentColor: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => onChange(selectedValue),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ mode, label, value, language, accentColor, onChange }: DateTimePickerProps) {
  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      accentColor={accentColor}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // en_GB selects the 24-hour clock that the rest of the app shows.
      locale={language === 'ja' ? 'ja_JP' : mode === 'time' ? 'en_GB' : 'en_US'}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
