import type { Translation } from '../../translation';
import type { sale as english } from '../en/sale';

export const sale: Translation<typeof english> = {};
