import { TAG_COLORS } from '@/domain/tag';
import { TONES, type ColorToken, type Tone } from '@/theme/colors';

const TONES_BY_COLOR: Record<string, Tone> = {
  [TAG_COLORS.amber]: 'accent',
  [TAG_COLORS.blue]: 'info',
  [TAG_COLORS.green]: 'success',
  [TAG_COLORS.red]: 'danger',
  [TAG_COLORS.purple]: 'purple',
  [TAG_COLORS.teal]: 'teal',
  [TAG_COLORS.pink]: 'pink',
};

/** Maps a tag's stored `color` to a tone, which stays legible in both themes. */
export function getTagTone(color: string): Tone {
  return TONES_BY_COLOR[color] ?? 'neutral';
}

/** Returns the token of a solid dot or swatch. The accent's text shade would look brown there. */
export function getTagDotColor(color: string): ColorToken {
  const tone = getTagTone(color);
  return tone === 'accent' ? 'accent' : TONES[tone].foreground;
}
