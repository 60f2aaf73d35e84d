import type { Translation } from '../../translation';
import type { merge as english } from '../en/merge';

export const merge: Translation<typeof english> = {};
