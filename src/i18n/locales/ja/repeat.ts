import type { Translation } from '../../translation';
import type { repeat as english } from '../en/repeat';

export const repeat: Translation<typeof english> = {};
