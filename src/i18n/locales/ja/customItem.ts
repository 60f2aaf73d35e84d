import type { Translation } from '../../translation';
import type { customItem as english } from '../en/customItem';

export const customItem: Translation<typeof english> = {};
