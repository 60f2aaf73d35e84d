import type { Translation } from '../../translation';
import type { receipt as english } from '../en/receipt';

export const receipt: Translation<typeof english> = {};
