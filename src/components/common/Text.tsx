import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_SIZES, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Defaults to true for the total, title and heading variants. */
  isBold?: boolean;
}

const BOLD_VARIANTS: TextVariant[] = ['total', 'title', 'heading'];

// iOS shrinks the font until the line also fits vertically. A fixed lineHeight never shrinks, so a
// frame that is short by a rounding error would reduce the text to the minimum size of 4 points.
const FITTED_TEXT_STYLE = Platform.select({ ios: { lineHeight: undefined } });

export function Text({
  variant = 'body',
  color = 'text',
  isBold = BOLD_VARIANTS.includes(variant),
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TEXT_SIZES[variant],
        { fontFamily, color: colors[color] },
        style,
        props.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
      ]}
    />
  );
}
