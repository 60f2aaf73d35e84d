import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput as NativeTextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** The text last reported through `onChangeText`. To replace it, remount with a new `key`. */
  text: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  label,
  placeholder = label,
  text,
  onChangeText,
  onSubmit,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);

  function clearText() {
    inputRef.current?.clear();
    onChangeText('');
  }

  return (
    <View className="flex-row items-center gap-2 rounded-field bg-inset pl-3">
      <Icon name="magnify" color="muted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        defaultValue={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{ flex: 1, minHeight: 46 }}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}
