import type palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type Colors = (typeof palette)['light'];
export type ColorToken = keyof Colors;

/** Each tone pairs a foreground with a tint on which it has a contrast ratio of at least 4.5. */
export const TONES = {
  accent: { foreground: 'accentText', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  info: { foreground: 'info', tint: 'infoTint' },
  purple: { foreground: 'purple', tint: 'purpleTint' },
  teal: { foreground: 'teal', tint: 'tealTint' },
  pink: { foreground: 'pink', tint: 'pinkTint' },
  neutral: { foreground: 'muted', tint: 'inset' },
} as const satisfies Record<string, { foreground: ColorToken; tint: ColorToken }>;

export type Tone = keyof typeof TONES;
