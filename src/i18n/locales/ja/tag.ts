import type { Translation } from '../../translation';
import type { tag as english } from '../en/tag';

export const tag: Translation<typeof english> = {};
