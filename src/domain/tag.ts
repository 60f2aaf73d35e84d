export const MAX_TAG_NAME_LENGTH = 20;

/** The stored hex values of the selectable tag colours. */
export const TAG_COLORS = {
  amber: '#ffb900',
  blue: '#1d5fd0',
  green: '#15703a',
  red: '#c42020',
  purple: '#7032c8',
  teal: '#0b6b68',
  pink: '#b31d66',
  grey: '#5b6472',
} as const;

export interface Tag {
  id: string;
  name: string;
  color: string;
}

/** Cycles through TAG_COLORS, so that consecutive new tags differ. */
export function getDefaultTagColor(existingTagCount: number): string {
  const colors = Object.values(TAG_COLORS);
  return colors[existingTagCount % colors.length] ?? TAG_COLORS.amber;
}
