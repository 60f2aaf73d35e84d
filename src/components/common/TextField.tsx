import { useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Fixed text before the input, such as "¥". */
  prefix?: string;
  /** Starts a multiline field one line high. */
  isCompact?: boolean;
}

export function TextField({
  label,
  error,
  prefix,
  isCompact = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-accentText' : 'border-border';

  return (
    <View className={className}>
      <View
        className={`rounded-field border bg-card px-3 pt-2 ${error ? 'border-danger' : idleBorder}`}
      >
        <Text aria-hidden variant="caption" color={error ? 'danger' : 'muted'}>
          {label}
        </Text>
        <View className="-mt-3 flex-row items-center gap-1">
          {prefix && (
            <Text aria-hidden color="muted" className="pt-2">
              {prefix}
            </Text>
          )}
          {/* The input extends under the label, so that a tap on the label focuses it. */}
          <TextInput
            aria-label={label}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={{
              flex: 1,
              paddingTop: 14,
              paddingBottom: 8,
              minHeight: inputProps.multiline && !isCompact ? 92 : 46,
            }}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
