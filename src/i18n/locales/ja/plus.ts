import type { Translation } from '../../translation';
import type { plus as english } from '../en/plus';

export const plus: Translation<typeof english> = {};
