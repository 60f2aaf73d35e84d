import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppSelector } from '@/store/hooks';
import { selectIsContentHidden } from '@/store/lockSlice';
import { useTheme } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimePromptProps {
  mode: 'date' | 'time';
  label: string;
  initialValue: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

/** Shows the system's date or time picker for as long as it is mounted. */
export function DateTimePrompt({
  mode,
  label,
  initialValue,
  onSelect,
  onClose,
}: DateTimePromptProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const accentColor = useTheme().colors.accentText;
  const language = useLanguage();
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, label, value, language, accentColor, onDismiss: onClose };

  function confirmValue(confirmedValue: Date) {
    onSelect(confirmedValue);
    onClose();
  }

  if (Platform.OS === 'android') {
    // The native dialog would stay above the lock screen.
    return isContentHidden ? null : <DateTimePicker {...pickerProps} onChange={confirmValue} />;
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View className="gap-4">
        <DateTimePicker {...pickerProps} onChange={setValue} />
        <Button label={t('common.done')} onPress={() => confirmValue(value)} />
      </View>
    </Sheet>
  );
}
