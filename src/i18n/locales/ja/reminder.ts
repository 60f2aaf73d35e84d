import type { Translation } from '../../translation';
import type { reminder as english } from '../en/reminder';

export const reminder: Translation<typeof english> = {};
