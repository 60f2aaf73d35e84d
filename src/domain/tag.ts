import { z } from 'zod';

import { isSameLabel } from './label';
import { createRequiredTextSchema, encodeValidationMessage } from './validation';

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

export type TagColorName = keyof typeof TAG_COLORS;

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

export interface TagWithCount extends Tag {
  customerCount: number;
}

/** Rejects a name that one of `otherTags` has. */
export function createTagFormSchema(otherTags: Tag[]) {
  return z.object({
    name: createRequiredTextSchema(MAX_TAG_NAME_LENGTH).refine(
      (name) => !otherTags.some((tag) => isSameLabel(tag.name, name)),
      encodeValidationMessage('tag.duplicateName'),
    ),
    color: z.string(),
  });
}
