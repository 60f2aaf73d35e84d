import type { Translation } from '../../translation';
import type { dataTransfer as english } from '../en/dataTransfer';

export const dataTransfer: Translation<typeof english> = {};
