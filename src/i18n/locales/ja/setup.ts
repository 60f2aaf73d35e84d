import type { Translation } from '../../translation';
import type { setup as english } from '../en/setup';

export const setup: Translation<typeof english> = {};
