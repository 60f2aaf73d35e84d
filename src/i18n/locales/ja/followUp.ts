import type { Translation } from '../../translation';
import type { followUp as english } from '../en/followUp';

export const followUp: Translation<typeof english> = {};
