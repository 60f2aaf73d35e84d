// Android selects a weight by font family and ignores fontWeight for bundled fonts.
export const FONT_FAMILIES = {
  regular: 'ZenKakuGothicNew_500Medium',
  bold: 'ZenKakuGothicNew_700Bold',
} as const;

export const TEXT_SIZES = {
  total: { fontSize: 34, lineHeight: 42 },
  title: { fontSize: 24, lineHeight: 32 },
  heading: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 11, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_SIZES;

/** Font scale limit for text in a container of fixed size, such as the tab bar or a grid cell. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;
