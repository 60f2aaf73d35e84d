import { useState, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

export interface TextInputProps extends Omit<NativeProps, 'value' | 'maxLength'> {
  ref?: Ref<NativeTextInput>;
}

/**
 * An uncontrolled input: `value` and `maxLength` interrupt Japanese composition on iOS.
 * To replace its text, remount it with a new `key`.
 */
export function TextInput({ defaultValue, style, ...props }: TextInputProps) {
  const { colors } = useTheme();
  // React Native applies a changed defaultValue as if it were value.
  const [initialText] = useState(defaultValue);
  // Android paints selectionColor behind the text as given; iOS makes it translucent.
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      selectionColor={Platform.OS === 'android' ? colors.selection : colors.accentText}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      maxFontSizeMultiplier={2}
      {...props}
      defaultValue={initialText}
      style={[
        {
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          color: colors.text,
          padding: 0,
          minWidth: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
    />
  );
}
