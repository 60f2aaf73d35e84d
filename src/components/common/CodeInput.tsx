import { useImperativeHandle, useRef, type Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { OtpInput, type OtpInputRef, type Theme } from 'react-native-otp-entry';

import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { COMPACT_FONT_SCALE_LIMIT, FONT_FAMILIES } from '@/theme/typography';

export type CodeInputHandle = Pick<OtpInputRef, 'clear' | 'focus' | 'setValue'>;

interface CodeInputProps {
  label: string;
  length: number;
  onChange?: (code: string) => void;
  onFilled: (code: string) => void;
  /** Shows dots for the digits, and leaves input to a keypad on the screen or a hardware keyboard. */
  isSecret?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  ref?: Ref<CodeInputHandle>;
}

const SECRET_INPUT_PROPS: TextInputProps = {
  inputMode: 'none',
  autoComplete: 'off',
  textContentType: 'none',
  importantForAutofill: 'no',
  contextMenuHidden: true,
};

function buildBoxTheme(colors: Colors, isInvalid: boolean): Theme {
  return {
    containerStyle: { justifyContent: 'center', gap: 8 },
    pinCodeContainerStyle: {
      flexShrink: 1,
      width: 52,
      height: 58,
      backgroundColor: colors.card,
      borderColor: isInvalid ? colors.danger : colors.border,
    },
    focusedPinCodeContainerStyle: {
      borderWidth: 2,
      borderColor: isInvalid ? colors.danger : colors.accent,
    },
    disabledPinCodeContainerStyle: { backgroundColor: colors.inset },
    pinCodeTextStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, color: colors.text },
  };
}

function buildDotTheme(colors: Colors): Theme {
  return {
    containerStyle: { justifyContent: 'center', gap: 20, paddingVertical: 13 },
    pinCodeContainerStyle: { width: 18, height: 18, borderWidth: 2, borderColor: colors.muted },
    focusedPinCodeContainerStyle: { borderColor: colors.text },
    filledPinCodeContainerStyle: { backgroundColor: colors.text, borderColor: colors.text },
    disabledPinCodeContainerStyle: { opacity: 0.4 },
    pinCodeTextStyle: { display: 'none' },
  };
}

/** A row of boxes for a numeric code. It takes the focus when it mounts. */
export function CodeInput({
  label,
  length,
  onChange,
  onFilled,
  isSecret = false,
  isInvalid = false,
  isDisabled = false,
  ref,
}: CodeInputProps) {
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  useImperativeHandle(ref, () => ({
    clear: () => inputRef.current?.clear(),
    focus: () => inputRef.current?.focus(),
    setValue: (code) => inputRef.current?.setValue(code),
  }));

  // The library would discard the full-width digits that a Japanese keyboard types.
  function handleChangeText(text: string) {
    inputRef.current?.setValue(text.normalize('NFKC').replace(/\D/g, ''));
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={length}
      onTextChange={onChange}
      onFilled={onFilled}
      secureTextEntry={isSecret}
      disabled={isDisabled}
      hideStick
      textProps={{ maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT }}
      textInputProps={{
        'aria-label': label,
        onChangeText: handleChangeText,
        ...(isSecret && SECRET_INPUT_PROPS),
      }}
      theme={isSecret ? buildDotTheme(colors) : buildBoxTheme(colors, isInvalid)}
    />
  );
}
