import type { Translation } from '../../translation';
import type { photo as english } from '../en/photo';

export const photo: Translation<typeof english> = {};
